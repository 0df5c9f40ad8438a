/** Invented place names: none is a legal dong of Seoul or Gyeonggi. */
export const PLACES = [
  '솔빛',
  '가람',
  '한들',
  '누리',
  '새봄',
  '은솔',
  '다솜',
  '푸른',
  '아라',
  '별빛',
  '너울',
  '마루',
  '초롱',
  '해솔',
  '달내',
  '꽃재',
  '미르',
  '여울',
  '라온',
  '샘골',
  '늘봄',
  '버들',
  '노을',
  '도담',
];

export const ESTATES = ['주공', '맨션', '그린빌', '하이츠', '시영'];

export const CONTRACTORS = PLACES.slice(0, 8).flatMap(place =>
  ['종합건설(주)', '토건(주)', '이엔씨(주)'].map(firm => place + firm),
);

type Trade = {category: string; authority: string; jobs: string[]};

/** An authority of `구청` is the district's own office. */
export const TRADES: Trade[] = [
  {
    category: '도로',
    authority: '도시기반시설본부',
    jobs: ['지하차도 건설공사', '도로 확장공사', '보행교 설치공사'],
  },
  {
    category: '건축',
    authority: '구청',
    jobs: ['복합청사 신축공사', '구립도서관 건립공사', '공영주차장 건설공사'],
  },
  {
    category: '상수도',
    authority: '서울아리수본부',
    jobs: ['배수관 정비공사', '배수지 건설공사'],
  },
  {
    category: '공원',
    authority: '구청',
    jobs: ['근린공원 조성공사', '무장애숲길 조성공사'],
  },
  {
    category: '도시철도',
    authority: '서울교통공사',
    jobs: ['역사 승강편의시설 설치공사', '역사 환경개선공사'],
  },
  {
    category: '하수도',
    authority: '물순환안전국',
    jobs: ['노후 하수관로 개량공사', '빗물펌프장 증설공사'],
  },
  {
    category: '건축',
    authority: '서울주택도시공사',
    jobs: ['공공주택 건설공사', '청년주택 건설공사'],
  },
];

export const PHOTO_CAPTIONS = ['터파기', '기초 공사', '골조 공사', '현장 전경'];
