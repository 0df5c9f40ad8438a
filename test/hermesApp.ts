// What hermes.test.ts runs: the app's logic, and each message, in both languages.
import * as v from 'valibot';

import english from '../messages/en.json';
import {DEFAULT_FILTER, FACETS, SORTS} from '../src/domain/filter';
import {PROVIDERS, siteLinks} from '../src/domain/links';
import {countNewWorks} from '../src/domain/newWorks';
import {createQuery} from '../src/domain/query';
import {createCatalogue} from '../src/domain/query/catalogue';
import {
  explainEmpty,
  uncoveredDistricts,
} from '../src/domain/query/explainEmpty';
import {facetOptions} from '../src/domain/query/facetOptions';
import {revealing} from '../src/domain/query/revealing';
import {scheduleOf} from '../src/domain/schedule';
import {highlight} from '../src/domain/search/highlight';
import {parseTerms} from '../src/domain/search/terms';
import {monthsInStage, timelineOf} from '../src/domain/timeline';
import {TolerantProjectsSchema} from '../src/domain/tolerant';
import * as describe from '../src/frontend/lib/describe';
import {createDeviceIntl} from '../src/frontend/lib/intl';
import {toMarkers} from '../src/frontend/lib/map/markers';
import {makeWork, makeZone} from './makeProject';

const projects = v.parse(TolerantProjectsSchema, [
  makeZone({name: '장위10', households: 1}),
  makeZone({
    name: '장위3',
    precision: 'nearby',
    milestones: [
      {stage: 'association_approval', text: null, date: '2024-01-02'},
    ],
  }),
  makeZone({name: '행신Ⅰ-1', dataset: 'gyeonggi_renewal', district: '고양시'}),
  makeWork(),
]);

function logic() {
  const catalogue = createCatalogue(projects);
  const query = createQuery(catalogue);
  const lost = {...DEFAULT_FILTER, query: '가평 공덕동 7'};
  return [
    ['', 'ㅈㅇ', '행신1-1', 'mapo'].map(text => {
      const matches = query.matches({...DEFAULT_FILTER, query: text});
      return SORTS.map(sort =>
        query.sorted(matches, sort, {lat: 37, lng: 127}),
      );
    }),
    FACETS.map(facet => facetOptions(catalogue, DEFAULT_FILTER, facet)),
    explainEmpty(catalogue, lost),
    uncoveredDistricts(catalogue, lost),
    toMarkers(projects).data,
    [...countNewWorks(projects, new Set(), ['마포구'])],
    projects.map(project => [
      highlight(project.name, parseTerms('장ㅇ')),
      revealing(catalogue, project, lost),
      timelineOf(project),
      monthsInStage(project),
      scheduleOf(project, Date.UTC(2026, 5)),
      PROVIDERS.map(provider => siteLinks(project, provider, 'app')),
    ]),
  ];
}

function words(languageCode: string) {
  const intl = createDeviceIntl([{languageCode}]);
  const messages = Object.entries(english).map(([id, {message}]) =>
    [1, 1234].map(value => {
      const names = Array.from(message.matchAll(/{(\w+)/g), match => match[1]);
      const values = Object.fromEntries(names.map(name => [name, value]));
      return intl.formatMessage({id, defaultMessage: message}, values);
    }),
  );
  return {
    messages,
    day: describe.formatDay(intl, projects[0].updatedAt),
    time: describe.formatClock(intl, 0),
    rows: projects.map(project => [
      describe.describePlaceAndType(intl, project),
      describe.describePhase(intl, project),
      describe.describeScale(intl, project),
    ]),
  };
}

Object.assign(globalThis, {
  result: JSON.stringify({logic: logic(), en: words('en'), ko: words('ko')}),
});
