import { useEffect, useState } from 'react';

import { useServices } from '@/hooks';
import type { Place } from '@/lib/place';
import { runWithTimeout } from '@/services/runWithTimeout';

const DEBOUNCE_MS = 400;
const TIMEOUT_MS = 8000;
const MIN_QUERY_LENGTH = 2;
const NO_PLACES: Place[] = [];

export type SearchStatus = 'offline' | 'idle' | 'loading' | 'failed' | 'done';

export interface PlaceSearchState {
  text: string;
  status: SearchStatus;
  /** While `loading`, the results of the previous query. */
  places: Place[];
  setText(text: string): void;
  retry(): void;
}

/** An object, so that a retry of an equal query is a new request. */
interface SearchRequest {
  query: string;
}

interface SearchReply {
  request: SearchRequest;
  /** Null after a failure or a timeout. */
  places: Place[] | null;
}

export function usePlaceSearch(): PlaceSearchState {
  const { placeSearch, connectivity } = useServices();
  const [text, setTextState] = useState('');
  const [request, setRequest] = useState<SearchRequest | null>(null);
  const [reply, setReply] = useState<SearchReply | null>(null);
  const [isOnline, setIsOnline] = useState(true);

  function getStatus(): SearchStatus {
    // The gazetteer is local: this is the only expression that ties search to a connection.
    if (!isOnline) return 'offline';
    if (!request) return 'idle';
    if (reply?.request !== request) return 'loading';
    return reply.places ? 'done' : 'failed';
  }
  const status = getStatus();
  const pendingRequest = status === 'loading' ? request : null;

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  useEffect(() => {
    if (!pendingRequest) return;
    const controller = new AbortController();
    const debounceTimer = setTimeout(async () => {
      const runSearch = (): Promise<Place[]> => placeSearch.search(pendingRequest.query);
      const outcome = await runWithTimeout(runSearch, TIMEOUT_MS, controller.signal);
      if (outcome.kind === 'aborted') return;
      setReply({
        request: pendingRequest,
        places: outcome.kind === 'success' ? outcome.value : null,
      });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(debounceTimer);
      controller.abort();
    };
  }, [pendingRequest, placeSearch]);

  return {
    text,
    status,
    places: (status !== 'offline' && reply?.places) || NO_PLACES,
    setText(nextText) {
      setTextState(nextText);
      const query = nextText.trim();
      if (query.length < MIN_QUERY_LENGTH) {
        setRequest(null);
        setReply(null);
      } else if (query !== request?.query) {
        setRequest({ query });
      }
    },
    retry: () => setRequest(request && { ...request }),
  };
}
