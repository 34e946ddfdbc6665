import { enterNameAndPin, submitNewOrganization, verifyEmail } from '../../support/signInSteps';
import type { Device, Well } from './device';

const ORGANIZATION_NAME = 'Northshore Environmental';
export const LAB_NAME = 'Lakeshore Analytical';
export const EVENT_NAME = 'Baseline round';
export const FIELD_INSTRUCTIONS = 'Gate code 4471. Fill the vials with no headspace.';
export const LAB_INSTRUCTIONS = 'Report to the method detection limit.';
/** The catalog's count for VOCs 8260D. */
export const BOTTLES_PER_WELL = 3;

export async function createOrganization(owner: Device) {
  await owner.checkStep('sign-in', 'From the well to the lab');
  await verifyEmail(owner, owner.email);
  await submitNewOrganization(owner, ORGANIZATION_NAME);
  await enterNameAndPin(owner, owner.displayName);
  await owner.checkStep('empty-organization', 'Create your first project');
}

export async function addLab(owner: Device, contactEmail: string) {
  await owner.pressControl('Add your lab');
  await owner.fillField('Lab name', LAB_NAME);
  await owner.fillField('Contact email', contactEmail);
  await owner.pressControl('Save');
  await owner.checkStep('lab-added', '1 of 5 done');
}

export async function inviteTeam(owner: Device, memberByRoleName: Record<string, Device>) {
  await owner.pressControls('Settings', 'Team');
  for (const [index, [roleName, { email }]] of Object.entries(memberByRoleName).entries()) {
    await owner.pressControl('Invite someone');
    await owner.fillField('Email', email);
    await owner.pressControls(roleName, 'Send invitation');
    await owner.checkStep('invitation-sent', `Invited (${index + 1})`);
  }
  await owner.pressControls('Back', 'Projects');
}

export async function acceptInvitation(member: Device) {
  await verifyEmail(member, member.email);
  await member.checkStep('invitation-received', 'You are invited');
  await member.pressControl(`Join ${ORGANIZATION_NAME}`);
  await enterNameAndPin(member, member.displayName);
  await member.checkStep('empty-home', /^(Nothing assigned|No coolers)/);
}

export async function createProject(owner: Device, wells: Well[]) {
  await owner.pressControl('New project');
  await owner.fillField('Project name', 'Groundwater monitoring');
  await owner.pressControl('Save project');
  await owner.checkStep('empty-project', 'No locations yet');
  for (const [index, { name, lat, lon }] of wells.entries()) {
    await owner.pressControl('Add location');
    await owner.fillField('Location name', name);
    await owner.fillField('Latitude', String(lat));
    await owner.fillField('Longitude', String(lon));
    await owner.checkStep('location-editor', 'Save location');
    await owner.pressControls('Save location', `Locations (${index + 1})`);
  }
  await owner.checkStep('project-locations', `Locations (${wells.length})`);
}

export async function publishEvent(owner: Device, wells: Well[]) {
  await owner.pressControls('Events (0)', 'New event');
  await owner.fillField('Event name', EVENT_NAME);
  await owner.fillField('Field instructions', FIELD_INSTRUCTIONS);
  await owner.fillField('Lab instructions', LAB_INSTRUCTIONS);
  await owner.checkStep('event-details', 'Next: samples');
  await owner.pressControls('Next: samples', 'Add analyses');
  await owner.fillField('Search', '8260D');
  await owner.pressControls('VOCs 8260D', 'Done', 'Add to plan');
  await owner.checkStep('event-samples', 'Planned samples');
  await owner.pressControl('Publish');
  await owner.checkStep('event-published', `0 of ${wells.length * BOTTLES_PER_WELL} bottles`);
}

export async function checkMonitor(owner: Device, wells: Well[]) {
  const bottleCount = wells.length * BOTTLES_PER_WELL;
  await owner.pressControl('Live monitor');
  await owner.waitForText(`${wells.length}/${wells.length}`);
  await owner.checkStep('monitor', `${bottleCount}/${bottleCount}`);
}
