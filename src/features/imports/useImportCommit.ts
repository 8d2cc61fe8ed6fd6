import {useMutation} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {useWorkspace} from '../workspace/useWorkspace';

export type ImportStep = 'reading' | 'saving' | 'syncing';

type ImportCommit = {
  commitImport(id: string): void;
  /** The step in progress, or null. */
  step: ImportStep | null;
  result: Schemas['ImportResult'] | undefined;
  error: unknown;
};

/** Commits a preview, then pulls its loans onto this phone. A commit that failed is safe to repeat. */
export const useImportCommit = (): ImportCommit => {
  const {transferApi, requestSync} = useWorkspace();
  const sync = useMutation({mutationFn: () => requestSync()});
  const commit = useMutation({
    mutationFn: (id: string) =>
      readResponse(
        transferApi.POST('/imports/{id}/commit', {params: {path: {id}}}),
      ),
    onSuccess: () => sync.mutateAsync(),
  });
  const pendingStep = sync.isIdle ? 'saving' : 'syncing';
  return {
    commitImport: commit.mutate,
    step: commit.isPending ? pendingStep : null,
    result: commit.data,
    error: commit.error,
  };
};
