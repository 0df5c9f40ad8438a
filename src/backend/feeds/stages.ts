import {type Stage, STAGES} from '../../domain/stage';
import {squash} from './text';

const WORDS: Record<Exclude<Stage, 'unknown'>, string> = {
  basic_plan: '기본계획 예정구역 정비예정구역 정비계획수립 안전진단 재건축진단',
  zone_designation: '구역지정 정비구역 정비구역지정',
  promotion_committee:
    '추진위 추진위원회 추진위원회승인 조합설립추진위원회승인 주민합의체구성',
  association_approval: '조합설립 조합설립인가 건축심의',
  project_approval: '사업시행 사업시행인가 사업시행계획인가',
  management_disposal: '관리처분 관리처분인가 관리처분계획인가',
  relocation_demolition: '이주 철거 철거신고',
  construction_start: '착공 착공신고 분양 일반분양승인',
  completion: '준공 준공인가 이전고시',
  liquidation: '해산 조합해산 청산 조합청산',
};

const BY_WORD = new Map(
  Object.entries(WORDS).flatMap(([stage, words]) =>
    words.split(' ').map(word => [word, stage as Stage]),
  ),
);

/** Whole words only: 조합설립추진위원회승인 is not 조합설립. */
export function stageOf(text: string): Stage {
  return BY_WORD.get(squash(text)) ?? 'unknown';
}

/** A stage's place in the sequence; -1 where there is none to compare. */
export function rankOf(stage: Stage | null): number {
  return stage === null || stage === 'unknown' ? -1 : STAGES.indexOf(stage);
}
