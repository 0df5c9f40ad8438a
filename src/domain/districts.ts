export const SEOUL = '서울특별시';
export const GYEONGGI = '경기도';

export type Sido = typeof SEOUL | typeof GYEONGGI;

export type District = {
  /** The Korean name, as `Project.district` holds it. */
  name: string;
  english: string;
  sido: Sido;
};

function districtsOf(sido: Sido, names: Record<string, string>): District[] {
  return Object.entries(names).map(([name, english]) => ({
    name,
    english,
    sido,
  }));
}

export const SEOUL_DISTRICTS = districtsOf(SEOUL, {
  강남구: 'Gangnam',
  강동구: 'Gangdong',
  강북구: 'Gangbuk',
  강서구: 'Gangseo',
  관악구: 'Gwanak',
  광진구: 'Gwangjin',
  구로구: 'Guro',
  금천구: 'Geumcheon',
  노원구: 'Nowon',
  도봉구: 'Dobong',
  동대문구: 'Dongdaemun',
  동작구: 'Dongjak',
  마포구: 'Mapo',
  서대문구: 'Seodaemun',
  서초구: 'Seocho',
  성동구: 'Seongdong',
  성북구: 'Seongbuk',
  송파구: 'Songpa',
  양천구: 'Yangcheon',
  영등포구: 'Yeongdeungpo',
  용산구: 'Yongsan',
  은평구: 'Eunpyeong',
  종로구: 'Jongno',
  중구: 'Jung-gu',
  중랑구: 'Jungnang',
});

export const GYEONGGI_DISTRICTS = districtsOf(GYEONGGI, {
  가평군: 'Gapyeong',
  고양시: 'Goyang',
  과천시: 'Gwacheon',
  광명시: 'Gwangmyeong',
  광주시: 'Gwangju',
  구리시: 'Guri',
  군포시: 'Gunpo',
  김포시: 'Gimpo',
  남양주시: 'Namyangju',
  동두천시: 'Dongducheon',
  부천시: 'Bucheon',
  성남시: 'Seongnam',
  수원시: 'Suwon',
  시흥시: 'Siheung',
  안산시: 'Ansan',
  안성시: 'Anseong',
  안양시: 'Anyang',
  양주시: 'Yangju',
  양평군: 'Yangpyeong',
  여주시: 'Yeoju',
  연천군: 'Yeoncheon',
  오산시: 'Osan',
  용인시: 'Yongin',
  의왕시: 'Uiwang',
  의정부시: 'Uijeongbu',
  이천시: 'Icheon',
  파주시: 'Paju',
  평택시: 'Pyeongtaek',
  포천시: 'Pocheon',
  하남시: 'Hanam',
  화성시: 'Hwaseong',
});

export const DISTRICTS = [...SEOUL_DISTRICTS, ...GYEONGGI_DISTRICTS];

const BY_NAME = new Map(DISTRICTS.map(district => [district.name, district]));

export function findDistrict(name: string): District | undefined {
  return BY_NAME.get(name);
}
