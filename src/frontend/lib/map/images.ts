import arcApproved from '../../assets/markers/arc-approved.png';
import arcBuilding from '../../assets/markers/arc-building.png';
import arcEarly from '../../assets/markers/arc-early.png';
import arcOther from '../../assets/markers/arc-other.png';
import arcWorks from '../../assets/markers/arc-works.png';
import digit0 from '../../assets/markers/digit-0.png';
import digit1 from '../../assets/markers/digit-1.png';
import digit2 from '../../assets/markers/digit-2.png';
import digit3 from '../../assets/markers/digit-3.png';
import digit4 from '../../assets/markers/digit-4.png';
import digit5 from '../../assets/markers/digit-5.png';
import digit6 from '../../assets/markers/digit-6.png';
import digit7 from '../../assets/markers/digit-7.png';
import digit8 from '../../assets/markers/digit-8.png';
import digit9 from '../../assets/markers/digit-9.png';
import workCompleted from '../../assets/markers/work-completed.png';
import workInProgress from '../../assets/markers/work-in_progress.png';
import workNoStatus from '../../assets/markers/work-no_status.png';
import workPlanned from '../../assets/markers/work-planned.png';

/** By the names that the layers use. `npm run draw` makes the files. */
export const MARKER_IMAGES: Record<string, number> = {
  'digit-0': digit0,
  'digit-1': digit1,
  'digit-2': digit2,
  'digit-3': digit3,
  'digit-4': digit4,
  'digit-5': digit5,
  'digit-6': digit6,
  'digit-7': digit7,
  'digit-8': digit8,
  'digit-9': digit9,
  'arc-early': arcEarly,
  'arc-approved': arcApproved,
  'arc-building': arcBuilding,
  'arc-works': arcWorks,
  'arc-other': arcOther,
  'work-planned': workPlanned,
  'work-in_progress': workInProgress,
  'work-completed': workCompleted,
  'work-no_status': workNoStatus,
};
