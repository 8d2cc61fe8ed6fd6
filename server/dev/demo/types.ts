import type {BusinessCalendar, Coordinates, Due} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import type {LoanAccountInput} from '../../src/modules/loanAccounts/schemas';
import type {Random} from './random';
import type {DemoStaff} from './business';

export type Demo = {
  random: Random;
  today: string;
  /** The date on which the business and its running loans entered the app. */
  setupDate: string;
  calendar: BusinessCalendar;
  staff: DemoStaff;
  /** Each resolves to its JPEG once that is stored. */
  uploads: Promise<Buffer>[];
};

export type DemoLoan = {
  id: string;
  input: LoanAccountInput;
  schedule: Due[];
  /** Where the customer is visited, with or without a pin. */
  position: Coordinates;
  skipProbability: number;
};

export type DemoLine = {id: string; loans: DemoLoan[]};

/** One staff member's day of collecting. */
export type Shift = {
  demo: Demo;
  collector: StaffContext;
  date: string;
  daySessionId: string;
  /** 0 is today. */
  workingDaysAgo: number;
  hasReceipts: boolean;
  lastUpiPayment?: {upiRef: string; upload: Promise<Buffer>};
};
