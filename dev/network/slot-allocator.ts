import { Random } from '../random';
import type { Pattern } from '../schedule/model';

const CYCLE_MINUTES = 60;
// The cost of using a platform 0, 1, 2... minutes away from another train.
const COST_BY_GAP = [400, 100, 25, 8, 4, 3, 2, 1];

/** A platform's costs by minute of the hour, and a minute at which a train uses it. */
interface Slot {
  costs: Uint32Array;
  minute: number;
}

function getCost({ costs, minute }: Slot, shiftMinutes: number): number {
  return costs[(minute + shiftMinutes) % CYCLE_MINUTES] ?? 0;
}

/** Spreads services over the hour, greedily, so that trains rarely share a platform. */
export class SlotAllocator {
  private readonly costsByPlatform = new Map<string, Uint32Array>();

  /** Returns the first departure, from 0 to `headway` - 1, that is furthest from other trains. */
  findFirstMinute(pattern: Pattern, headway: number): number {
    const slots = this.getSlots(pattern, headway);
    const costs = Array.from({ length: headway }, (_, minute) =>
      slots.reduce((total, slot) => total + getCost(slot, minute), 0),
    );
    const minCost = Math.min(...costs);
    const bestMinutes = [...costs.keys()].filter((minute) => costs[minute] === minCost);
    return new Random(pattern.calls.map(({ crs }) => crs).join()).pickItem(bestMinutes);
  }

  reserveSlots(pattern: Pattern, firstMinute: number, headway: number): void {
    for (const slot of this.getSlots(pattern, headway)) {
      for (const [gap, cost] of COST_BY_GAP.entries()) {
        for (const shift of [firstMinute + gap, firstMinute + CYCLE_MINUTES - gap]) {
          slot.costs[(slot.minute + shift) % CYCLE_MINUTES] = getCost(slot, shift) + cost;
        }
      }
    }
  }

  /** Returns the slots that an hour of trains would use if the first left at minute 0. */
  private getSlots({ calls }: Pattern, headway: number): Slot[] {
    return calls.flatMap(({ crs, platform, departureOffset }) => {
      if (platform === undefined) return [];
      const key = `${crs}:${platform}`;
      const costs = this.costsByPlatform.get(key) ?? new Uint32Array(CYCLE_MINUTES);
      this.costsByPlatform.set(key, costs);
      return Array.from({ length: Math.floor(CYCLE_MINUTES / headway) }, (_, index) => ({
        costs,
        minute: departureOffset + index * headway,
      }));
    });
  }
}
