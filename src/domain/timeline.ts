import {koreanDay, wholeMonthsBetween} from './dates';
import type {Milestone, Project} from './project';
import {type Stage, STAGES} from './stage';

export type TimelineStep = {
  stage: Stage;
  /** `undated` is before the current stage, and may have been skipped. */
  state: 'dated' | 'undated' | 'current' | 'ahead';
  milestones: Milestone[];
};

export function timelineOf({
  stage: current,
  milestones,
}: Project): TimelineStep[] {
  const steps: Stage[] = STAGES.filter(stage => stage !== 'unknown');
  const reached = current === null ? -1 : steps.indexOf(current);

  return steps.map((stage, index) => {
    const own = milestones.filter(milestone => milestone.stage === stage);
    if (index === reached) return {stage, state: 'current', milestones: own};
    if (reached >= 0 && index > reached)
      return {stage, state: 'ahead', milestones: own};
    return {
      stage,
      state: own.length > 0 ? 'dated' : 'undated',
      milestones: own,
    };
  });
}

/**
 * Months from the start of the current stage to the data's date, after which
 * nothing is known. Null if the source doesn't date that start.
 */
export function monthsInStage(project: Project): number | null {
  const start = project.milestones.find(
    ({stage, text}) => stage === project.stage && text === null,
  );
  if (!start) return null;
  const months = wholeMonthsBetween(start.date, koreanDay(project.updatedAt));
  return months < 0 ? null : months;
}
