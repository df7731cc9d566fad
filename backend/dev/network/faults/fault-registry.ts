import {
  faultRuleSchema,
  type ExpirableKind,
  type FaultRule,
  type FaultRuleInput,
} from './fault-rule.js';

export interface RequestSummary {
  method: string;
  did: string | undefined;
  params?: Record<string, unknown>;
}

function matchesMethod(pattern: string, method: string): boolean {
  return pattern.endsWith('*') ? method.startsWith(pattern.slice(0, -1)) : method === pattern;
}

function matchesRequest(
  selector: Pick<FaultRule, 'method' | 'did' | 'params'>,
  request: RequestSummary,
): boolean {
  return (
    matchesMethod(selector.method, request.method) &&
    (!selector.did || selector.did === request.did) &&
    Object.entries(selector.params ?? {}).every(([name, value]) => request.params?.[name] === value)
  );
}

/** The faults that tests have injected, and a count of the requests served. */
export class FaultRegistry {
  #entries: { rule: FaultRule; matchCount: number }[] = [];
  readonly #requestCounters = new Map<string, RequestSummary & { count: number }>();
  readonly #generations = new Map<string, number>();
  readonly #timelineStartsByDid = new Map<string, number>();

  add(rule: FaultRuleInput): void {
    this.#entries.push({ rule: faultRuleSchema.parse(rule), matchCount: 0 });
  }

  /** Removes the rules and the timeline truncation of `did`, or of every account. */
  clear(did?: string): void {
    if (did) {
      this.#entries = this.#entries.filter(({ rule }) => rule.did !== did);
      this.#timelineStartsByDid.delete(did);
    } else {
      this.#entries = [];
      this.#timelineStartsByDid.clear();
    }
  }

  /** Counts requests since the network started. `method` is a pattern, as in a rule. */
  countRequests(method: string, did?: string): number {
    return [...this.#requestCounters.values()]
      .filter((counter) => matchesRequest({ method, did }, counter))
      .reduce((total, { count }) => total + count, 0);
  }

  /** Expires every token or timeline cursor of `kind` issued to `did` so far. */
  expire(did: string, kind: ExpirableKind): void {
    this.#generations.set(`${did} ${kind}`, this.getGeneration(did, kind) + 1);
  }

  /** Drops the items before `oldestAt` from the timeline of `did`. */
  truncateTimeline(did: string, oldestAt: string): void {
    this.#timelineStartsByDid.set(did, Date.parse(oldestAt));
  }

  /** A token or cursor that carries a lower generation is expired. */
  getGeneration(did: string, kind: ExpirableKind): number {
    return this.#generations.get(`${did} ${kind}`) ?? 0;
  }

  getTimelineStartMs(did: string): number {
    return this.#timelineStartsByDid.get(did) ?? -Infinity;
  }

  /** Counts `request` and returns the rules that apply to it. */
  recordRequest(request: RequestSummary): FaultRule[] {
    const { method, did } = request;
    const counterKey = [method, did].join(' ');
    const count = (this.#requestCounters.get(counterKey)?.count ?? 0) + 1;
    this.#requestCounters.set(counterKey, { method, did, count });

    const matchingEntries = this.#entries.filter(({ rule }) => matchesRequest(rule, request));
    for (const entry of matchingEntries) entry.matchCount += 1;
    return matchingEntries
      .filter(
        ({ rule: { skip, times = Infinity }, matchCount }) =>
          matchCount > skip && matchCount <= skip + times,
      )
      .map(({ rule }) => rule);
  }
}
