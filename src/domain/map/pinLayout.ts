import type { Coordinates } from '../position';
import { containsPoint, createProjection, type Point, type Viewport } from './viewport';

export type PinStatus = 'pending' | 'in_progress' | 'done' | 'not_sampled';

export interface MapPin {
  id: string;
  name: string;
  lat: number | null;
  lon: number | null;
  status?: PinStatus;
}

type LocatedPin = MapPin & Coordinates;

export type NamePlacement = 'below' | 'above' | 'hidden';

interface PinLayout {
  /** The pins that fit at full size. */
  markers: { pin: LocatedPin; namePlacement: NamePlacement }[];
  /** The other pins in and around the view, at most one for each grid cell. */
  dots: LocatedPin[];
}

/** `x` and `y` are the center. */
type Box = Point & { width: number; height: number };

export const PIN_SIZE = 26;
export const NAME_HEIGHT = 16;

const MAX_MARKER_COUNT = 30;
const CROWDED_MARKER_GAP = 40;
/** Pins are round and names have padding, so their boxes may overlap by this much. */
const OVERLAP_TOLERANCE = 5;
const DOT_CELL_SIZE = 8;
const DOT_MARGIN = 150;
const TOUCH_RADIUS = 24;

export function isLocatedPin(pin: MapPin): pin is LocatedPin {
  return pin.lat !== null && pin.lon !== null;
}

export function getNameWidth(name: string): number {
  return Math.min(name.length * 8 + 14, 104);
}

function hasOverlap(box: Box, others: Box[], gap: number): boolean {
  return others.some(
    (other) =>
      Math.abs(box.x - other.x) < (box.width + other.width) / 2 + gap &&
      Math.abs(box.y - other.y) < (box.height + other.height) / 2 + gap,
  );
}

/** Positions each name under its pin, or above it, where it overlaps no pin, name or `dotBoxes`. */
function layOutNames(
  pinBoxes: (Box & { pin: LocatedPin })[],
  dotBoxes: Box[],
): PinLayout['markers'] {
  const occupiedBoxes: Box[] = [...pinBoxes, ...dotBoxes];
  return pinBoxes.map(({ pin, x, y }) => {
    const width = getNameWidth(pin.name);
    const offset = (PIN_SIZE + NAME_HEIGHT) / 2;
    const nameBoxes = {
      below: { x, y: y + offset, width, height: NAME_HEIGHT },
      above: { x, y: y - offset, width, height: NAME_HEIGHT },
    };
    const placement = (['below', 'above'] as const).find(
      (key) => !hasOverlap(nameBoxes[key], occupiedBoxes, -OVERLAP_TOLERANCE),
    );
    // A named marker takes every touch in its bounds, so they must not cover another pin's center.
    const bounds = { x, y, width, height: PIN_SIZE + 2 * NAME_HEIGHT };
    const otherPins = pinBoxes.filter((box) => box.pin !== pin);
    if (!placement || hasOverlap(bounds, otherPins, -PIN_SIZE / 2)) {
      return { pin, namePlacement: 'hidden' };
    }
    occupiedBoxes.push(nameBoxes[placement]);
    return { pin, namePlacement: placement };
  });
}

/** Selects what to draw. The size of the result depends on `viewport`, not on the pin count. */
export function layOutPins(pins: readonly LocatedPin[], viewport: Viewport): PinLayout {
  const projectCoordinates = createProjection(viewport);
  const candidates = [
    ...pins.filter((pin) => pin.status === 'in_progress'),
    ...pins.filter((pin) => pin.status !== 'in_progress'),
  ]
    .map((pin) => ({ pin, point: projectCoordinates(pin) }))
    .filter(({ point }) => containsPoint(viewport, point, DOT_MARGIN));
  const visibleCount = candidates.filter(({ point }) => containsPoint(viewport, point)).length;
  const isCrowded = visibleCount > MAX_MARKER_COUNT;
  // In a crowded view, a few separated markers leave the dots visible.
  const gap = isCrowded ? CROWDED_MARKER_GAP : -OVERLAP_TOLERANCE;
  const pinBoxes: (Box & { pin: LocatedPin })[] = [];
  const dotsByCell = new Map<string, LocatedPin>();

  for (const { pin, point } of candidates) {
    const cell = `${Math.round(point.x / DOT_CELL_SIZE)},${Math.round(point.y / DOT_CELL_SIZE)}`;
    if (dotsByCell.has(cell)) continue;
    const pinBox = { ...point, pin, width: PIN_SIZE, height: PIN_SIZE };
    const isEligible = pinBoxes.length < MAX_MARKER_COUNT && containsPoint(viewport, point);
    if (isEligible && !hasOverlap(pinBox, pinBoxes, gap)) pinBoxes.push(pinBox);
    else dotsByCell.set(cell, pin);
  }
  const dots = [...dotsByCell.values()];
  const dotSize = { width: DOT_CELL_SIZE, height: DOT_CELL_SIZE };
  const dotBoxes = isCrowded ? [] : dots.map((pin) => ({ ...projectCoordinates(pin), ...dotSize }));
  return { markers: layOutNames(pinBoxes, dotBoxes), dots };
}

/** Returns the pins within TOUCH_RADIUS of `position`. */
export function listTouchedPins(
  pins: readonly LocatedPin[],
  viewport: Viewport,
  position: Coordinates,
): LocatedPin[] {
  const projectCoordinates = createProjection(viewport);
  const touch = projectCoordinates(position);
  return pins.filter((pin) => {
    const { x, y } = projectCoordinates(pin);
    return Math.hypot(x - touch.x, y - touch.y) <= TOUCH_RADIUS;
  });
}
