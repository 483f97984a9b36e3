import noop from 'lodash/noop';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { discardExport, stageExport } from '../../state/export-document';

function startJob(dispatch, mode) {
  const job = { controller: new AbortController(), onProgress: noop };
  const { signal } = job.controller;
  const onProgress = progress => job.onProgress(progress);
  // A failure is reported only if it happens again when the user asks for the file.
  job.promise = dispatch(stageExport({ mode, signal, onProgress })).catch(() => null);
  return job;
}

async function cancelJob(dispatch, job) {
  job.controller.abort();
  const stagedExport = await job.promise;
  if (stagedExport) {
    await dispatch(discardExport(stagedExport));
  }
}

/**
 * Exports the open draft in advance, so that its size is known and sending it is instant. A null
 * draft stages nothing. Returns byteCount, null until it is known, and
 * takeStagedExport({ signal, onProgress }), whose caller then owns the file.
 */
export function useStagedExport({ draft, mode }) {
  const dispatch = useDispatch();
  const jobRef = useRef(null);
  const [size, setSize] = useState(null);

  useEffect(() => {
    if (draft === null) {
      return undefined;
    }
    jobRef.current = startJob(dispatch, mode);
    jobRef.current.promise.then(
      stagedExport => stagedExport && setSize({ draft, mode, byteCount: stagedExport.byteCount }),
    );
    return () => {
      if (jobRef.current) {
        cancelJob(dispatch, jobRef.current);
        jobRef.current = null;
      }
    };
  }, [dispatch, draft, mode]);

  async function takeStagedExport({ signal, onProgress }) {
    const job = jobRef.current;
    jobRef.current = null;
    if (job) {
      job.onProgress = onProgress;
      signal.addEventListener('abort', () => job.controller.abort());
    }
    return (await job?.promise) ?? dispatch(stageExport({ mode, signal, onProgress }));
  }

  const isSizeCurrent = size?.mode === mode && (draft === null || size.draft === draft);
  return { byteCount: isSizeCurrent ? size.byteCount : null, takeStagedExport };
}
