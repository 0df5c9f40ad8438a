import type {Dataset} from '../../domain/dataset';
import type {Sido} from '../../domain/districts';
import type {Point} from '../../domain/geo';
import type {Project} from '../../domain/project';
import type {Shape} from '../files/header';
import type {Provider} from '../providers/provider';
import type {Cells} from './cells';

const NOTHING = {
  code: '',
  name: '',
  type: '',
  typeText: null,
  stage: null,
  stageText: null,
  status: null,
  households: null,
  existingHouseholds: null,
  areaM2: null,
  address: '',
  district: '',
  operator: null,
  orderingAuthority: null,
  contractor: null,
  startDate: null,
  endDate: null,
  progressPct: null,
  milestones: [],
  photoUrls: [],
  point: null,
  parcel: '',
};

/** A project as its feed gives it, before it has a place and an id. */
export type Draft = Pick<Project, keyof typeof NOTHING & keyof Project> & {
  /** The provider's own key, if it has one. */
  code: string;
  point: Point | null;
  /** The PNU of its main lot. */
  parcel: string;
};

export function draft(fields: Partial<Draft>): Draft {
  return {...NOTHING, ...fields};
}

/** One of a provider's tables. Its columns are the allow-list. */
export type Table<T, Field extends string = string> = Shape<Field> & {
  /** What the operator's messages call it. */
  title: string;
  service: string;
  format: 'json' | 'xml';
  /** Fields that a sound table fills on most rows. */
  filled?: NoInfer<Field>[];
  /** Set where no real answer has shown how the optional fields are written. */
  loose?: boolean;
  /** Null for a row that cannot be told apart from others. */
  read(cells: Cells<Field>): T | null;
};

export function defineTable<Field extends string, T>(
  table: Table<T, Field>,
): Table<T> {
  return table as Table<T>;
}

/** Gives a feed its tables, from the API or from files alike. */
export type Tables = {
  /** The table that a dataset cannot do without. */
  main(table: Table<Draft>): Promise<Draft[]>;
  /** More projects. The last known ones stand in if it fails or is absent. */
  more(table: Table<Draft>): Promise<Draft[]>;
  /** Details of projects. The last known ones stand in if it fails. */
  details<T>(table: Table<T>): Promise<T[]>;
  /** The same, for a service that takes a call for each project's code. */
  detailsByCode<T extends {code: string}>(
    table: Table<T>,
    codes: string[],
  ): Promise<Map<string, T[]>>;
};

export type Feed = {
  dataset: Dataset;
  sido: Sido;
  provider: Provider;
  /** Every table that its folder may hold, the main one first. */
  tables: Table<unknown>[];
  /** `date` is the data's date, where the provider gives one. */
  load(tables: Tables): Promise<{drafts: Draft[]; date?: string}>;
  /** Known words that mean no stage or status, and so are not reported. */
  wordsWithoutStatus?: string[];
  /** A project's own official page. Without it, the dataset's page is used. */
  pageOf?(code: string): string;
};
