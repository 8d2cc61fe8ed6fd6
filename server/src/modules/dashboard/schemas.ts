import {ENTRY_FLAGS, SESSION_STATUSES} from '@dinavaravu/domain';
import {z} from 'zod';

const progressSchema = z.object({
  targetAmount: z.int(),
  customerCount: z.int(),
  visitedCount: z.int(),
  skippedCount: z.int(),
});

const collectedFields = {cashCollected: z.int(), upiCollected: z.int()};

const agentProgressSchema = progressSchema
  .extend({
    ...collectedFields,
    agentId: z.string(),
    name: z.string(),
    dayStatus: z.enum([...SESSION_STATUSES, 'not_opened', 'rejected']),
    noLocationCount: z.int(),
    lastSyncedAt: z.string().nullable(),
    lastPosition: z
      .object({
        lat: z.number(),
        lng: z.number(),
        recordedAt: z.string(),
        customerName: z.string(),
      })
      .nullable(),
  })
  .meta({id: 'AgentProgress'});

export const dashboardSchema = progressSchema
  .extend({
    ...collectedFields,
    date: z.string(),
    serverTime: z.string(),
    agents: z
      .array(agentProgressSchema)
      .describe('Whoever has a line or a day session today.'),
    flaggedCount: z.int().describe('Unchecked entries, counted up to 100.'),
    latestFlag: z.enum(ENTRY_FLAGS).nullable(),
    awaitingReviewCount: z.int(),
    unclosedDayCount: z.int(),
    unclosedDays: z
      .array(
        z.object({id: z.string(), agentName: z.string(), date: z.string()}),
      )
      .describe('The oldest few of the earlier days that are still open.'),
  })
  .meta({id: 'Dashboard'});

export type Progress = z.infer<typeof progressSchema>;
export type AgentProgress = z.infer<typeof agentProgressSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
