const countByEvent = new Map<string, number>();

export function countEvent(event: string) {
  countByEvent.set(event, (countByEvent.get(event) ?? 0) + 1);
}

/** Shows which faults and outcomes a run really produced. */
export function formatEventCounts() {
  return Array.from(countByEvent, ([event, count]) => `${event}: ${count}\n`)
    .sort()
    .join('');
}
