import { groupBy } from '../domain/collections';
import type { PlanCounts } from '../domain/fieldwork/progress';
import { isEventEditable } from '../domain/planning/eventRules';
import type { Lab, Location, Project, SamplingEvent } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listProjectEvents } from './events';
import { listProjectLocations } from './locations';
import { findOrganizationSummary, hasSentInvitationSetting, listLabs } from './organization';
import { countPlannedBottles } from './progress';
import { findRecord, listRecords } from './records';

export interface ProjectSummary extends Project {
  /** The open events, or without one, the latest completed event. */
  currentEvents: SamplingEvent[];
  counts: PlanCounts;
}

export interface Site {
  project: Project;
  locations: Location[];
}

export interface ProjectOverview extends Site {
  events: SamplingEvent[];
  countsByEventId: Record<string, PlanCounts>;
}

export type SetupStep = 'lab' | 'team' | 'project' | 'locations' | 'event';

interface Portfolio {
  organizationName: string;
  projects: ProjectSummary[];
  completedSteps: SetupStep[];
  draftEventId: string | undefined;
}

/** Older finished events get no progress bar, so the cost does not grow with a project's history. */
const RECENT_EVENT_COUNT = 4;

const CURRENT_EVENTS_CLAUSES = `
  WHERE NOT data ->> 'isDeleted' AND (status IN ('published', 'in_progress') OR id IN (
    SELECT (
      SELECT id FROM samplingEvents AS completed
      WHERE projectId = projects.id AND +status = 'completed' ORDER BY date DESC LIMIT 1
    ) FROM projects
  )) ORDER BY date`;

/** An archived project counts as `event`, because its events are not on the phone. */
const SETUP_SQL = `
  SELECT 'lab' AS step WHERE EXISTS (SELECT 1 FROM labs)
  UNION ALL SELECT 'team' WHERE (SELECT COUNT(*) FROM users) > 1
  UNION ALL SELECT 'project' WHERE EXISTS (SELECT 1 FROM projects)
  UNION ALL SELECT 'locations' WHERE EXISTS (SELECT 1 FROM locations WHERE NOT data ->> 'isDeleted')
  UNION ALL SELECT 'event' WHERE EXISTS (SELECT 1 FROM samplingEvents WHERE status != 'draft')
    OR EXISTS (SELECT 1 FROM projects WHERE data ->> 'archived')`;

const DRAFT_EVENT_SQL = `
  SELECT id FROM samplingEvents WHERE status = 'draft' AND NOT data ->> 'isDeleted' LIMIT 1`;

function selectCurrentEvents(events: SamplingEvent[] = []): SamplingEvent[] {
  const openEvents = events.filter((event) => event.status !== 'completed');
  return openEvents.length > 0 ? openEvents : events;
}

function hasOpenEvent({ currentEvents }: ProjectSummary): boolean {
  return currentEvents.some((event) => event.status !== 'completed');
}

/** Returns the projects with open events first, then the others, each in name order. */
export async function listProjectSummaries(executor: SqlExecutor): Promise<ProjectSummary[]> {
  const projects = await listRecords(executor, 'projects');
  const events = await listRecords(executor, 'samplingEvents', CURRENT_EVENTS_CLAUSES);
  const countsByEventId = await countPlannedBottles(
    executor,
    events.map((event) => event.id),
  );
  const eventsByProjectId = groupBy(events, (event) => event.projectId);
  const summaries = projects.map((project) => {
    const currentEvents = selectCurrentEvents(eventsByProjectId.get(project.id));
    const sumCounts = (name: keyof PlanCounts): number =>
      currentEvents.reduce((total, { id }) => total + (countsByEventId[id]?.[name] ?? 0), 0);
    const counts = {
      plannedCount: sumCounts('plannedCount'),
      collectedCount: sumCounts('collectedCount'),
    };
    return { ...project, currentEvents, counts };
  });
  return summaries.sort(
    (left, right) =>
      Number(hasOpenEvent(right)) - Number(hasOpenEvent(left)) ||
      compareNames(left.name, right.name),
  );
}

/** Returns null until the first pull has delivered the organization. */
export async function findPortfolio(executor: SqlExecutor): Promise<Portfolio | null> {
  const organization = await findOrganizationSummary(executor);
  const stepRows = await executor.queryRows<{ step: SetupStep }>(SETUP_SQL);
  if (await hasSentInvitationSetting.readValue(executor)) stepRows.push({ step: 'team' });
  const [draftEvent] = await executor.queryRows<{ id: string }>(DRAFT_EVENT_SQL);
  return (
    organization && {
      organizationName: organization.name,
      projects: await listProjectSummaries(executor),
      completedSteps: stepRows.map((row) => row.step),
      draftEventId: draftEvent?.id,
    }
  );
}

export async function findSite(executor: SqlExecutor, projectId: string): Promise<Site | null> {
  const project = await findRecord(executor, 'projects', projectId);
  return project && { project, locations: await listProjectLocations(executor, projectId) };
}

export async function findProjectOverview(
  executor: SqlExecutor,
  projectId: string,
): Promise<ProjectOverview | null> {
  const site = await findSite(executor, projectId);
  const events = await listProjectEvents(executor, projectId);
  const countsByEventId = await countPlannedBottles(
    executor,
    events
      .filter((event, index) => index < RECENT_EVENT_COUNT || isEventEditable(event))
      .map((event) => event.id),
  );
  return site && { ...site, events, countsByEventId };
}

/** `project` is null for a new project. */
export async function findProjectEditorData(
  executor: SqlExecutor,
  projectId: string | null,
): Promise<{ project: Project | null; labs: Lab[] } | null> {
  const project = await findRecord(executor, 'projects', projectId);
  if (projectId !== null && project === null) return null;
  return { project, labs: await listLabs(executor) };
}
