export const DATASETS = [
  'seoul_renewal',
  'gyeonggi_renewal',
  'seoul_construction',
] as const;

export type Dataset = (typeof DATASETS)[number];

/** The dataset of public works. The other two hold renewal zones. */
export const WORKS_DATASET = 'seoul_construction' satisfies Dataset;

/** The province's own dataset. The other two are Seoul's. */
export const GYEONGGI_DATASET = 'gyeonggi_renewal' satisfies Dataset;

/** Each dataset's page on its provider's portal. */
export const DATASET_PAGES: Record<Dataset, string> = {
  seoul_renewal:
    'https://data.seoul.go.kr/dataList/OA-22856/S/1/datasetView.do',
  gyeonggi_renewal:
    'https://data.gg.go.kr/portal/data/service/selectServicePage.do?infId=S62GFEEN7JMLMA0PH6CF19108891&infSeq=1',
  seoul_construction:
    'https://data.seoul.go.kr/dataList/OA-15585/S/1/datasetView.do',
};

export function isDataset(value: unknown): value is Dataset {
  return DATASETS.some(dataset => dataset === value);
}
