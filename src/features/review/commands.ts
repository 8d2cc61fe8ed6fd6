import type {ReviewDecision} from '@dinavaravu/domain';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {useAppDispatch} from '../../store/hooks';
import {createTimestamp} from '../sync/time';
import {useWorkspace} from '../workspace/useWorkspace';
import type {DayRecord} from './dayRecords';
import {REVIEW_QUERY_KEY} from './queries';

type Command<Input> = UseMutationResult<unknown, Error, Input>;

type Review = {
  submissionId: string;
  /** The totals that the reviewer saw. */
  totals: Schemas['CloseDetail']['totals'];
  decision: ReviewDecision;
  rejectReason?: string;
};

const VOID_PATHS = {
  entry: '/entries/{id}/void',
  expense: '/expenses/{id}/void',
  cashMovement: '/cash-movements/{id}/void',
} as const;

/** Also refreshes after a failure, which may be a conflict or the lost response of a success. */
function useCommand<Input>(
  sendRequest: (input: Input) => Promise<unknown>,
): Command<Input> {
  const {requestSync} = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSettled() {
      requestSync();
      return queryClient.invalidateQueries({queryKey: [REVIEW_QUERY_KEY]});
    },
  });
}

export const useReviewClose = (): Command<Review> => {
  const {api} = useWorkspace();
  return useCommand(({submissionId, totals, ...review}: Review) =>
    readResponse(
      api.PUT('/submissions/{id}/review', {
        params: {path: {id: submissionId}},
        body: {
          ...review,
          expectedCash: totals.expectedCash,
          expectedUpi: totals.expectedUpi,
        },
      }),
    ),
  );
};

export const useSubmitForAgent = (
  id: string,
): Command<Schemas['SubmissionInput']> => {
  const {api} = useWorkspace();
  return useCommand((body: Schemas['SubmissionInput']) =>
    readResponse(api.PUT('/submissions/{id}', {params: {path: {id}}, body})),
  );
};

export const useVoidAfterApproval = (record: DayRecord): Command<string> => {
  const {api} = useWorkspace();
  const dispatch = useAppDispatch();
  return useCommand((voidReason: string) =>
    readResponse(
      api.PUT(VOID_PATHS[record.type], {
        params: {path: {id: record.id}},
        body: {voidReason, voidedAt: dispatch(createTimestamp())},
      }),
    ),
  );
};

export const useCheckEntry = (): Command<string> => {
  const {api} = useWorkspace();
  return useCommand((id: string) =>
    readResponse(api.PUT('/entries/{id}/check', {params: {path: {id}}})),
  );
};
