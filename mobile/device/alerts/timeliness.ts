import { mayHoldOldReports } from './late-start';

// A report carries no time. One that says where the truck already is may follow the crossing by hours.
let awaitsFirstReport = false;

/** Both systems answer a registration with the side that the truck is on. */
export function noteRegistration(): void {
  awaitsFirstReport = true;
}

/** Whether the report that has just come tells of a crossing that happened now. Ask once for each report. */
export async function isReportTimely(): Promise<boolean> {
  const isFirst = awaitsFirstReport;
  awaitsFirstReport = false;
  return !isFirst && !(await mayHoldOldReports());
}
