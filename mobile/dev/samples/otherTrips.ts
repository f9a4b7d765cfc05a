import {
  buildChecklist,
  buildLink,
  buildLocation,
  buildText,
  buildTime,
  pinBlock,
  type SampleTrip,
} from './sampleTrip';

export const UPCOMING_TRIP: SampleTrip = {
  id: '5a000000-0000-4000-8000-000000000003',
  title: 'Japan by rail',
  coverEmoji: '🗻',
  startDayOffset: 124,
  tripInfo: [
    buildChecklist('Before we go', ['Book flights', 'Order rail passes', 'Reserve the ryokan'], 1),
    buildLink('Rail pass', 'https://rail.example.com/pass'),
  ],
  days: [
    { label: 'Tokyo', blocks: [buildLocation('Sensō-ji', [35.7148, 139.7967], 'Asakusa, Tokyo')] },
    { label: '', blocks: [] },
    {
      label: 'Hakone',
      blocks: [buildLocation('Hakone Shrine', [35.2048, 139.0254], 'Hakone, Kanagawa')],
    },
    {
      label: 'Kyoto',
      blocks: [
        pinBlock(buildTime('10:07', '12:12', 'Shinkansen from Odawara to Kyoto')),
        buildLocation('Fushimi Inari Shrine', [34.9671, 135.7727], 'Fushimi, Kyoto'),
      ],
    },
    { label: 'Nara', blocks: [buildLocation('Tōdai-ji', [34.689, 135.8398], 'Nara Park, Nara')] },
    { label: '', blocks: [] },
    { label: '', blocks: [] },
    { label: 'Fly home', blocks: [] },
  ],
};

export const UNDATED_TRIP: SampleTrip = {
  id: '5a000000-0000-4000-8000-000000000001',
  title: 'Dolomites hut to hut',
  coverEmoji: '🥾',
  startDayOffset: null,
  tripInfo: [buildText('The huts open from late June to September, and fill up months ahead.')],
  days: [
    {
      label: 'Lago di Braies',
      blocks: [buildLocation('Lago di Braies', [46.6947, 12.0854], 'South Tyrol, Italy')],
    },
    { label: 'Fanes plateau', blocks: [] },
  ],
};

export const PAST_TRIP: SampleTrip = {
  id: '5a000000-0000-4000-8000-000000000004',
  title: 'Paris weekend',
  coverEmoji: '🥐',
  startDayOffset: -84,
  tripInfo: [],
  days: [
    {
      label: 'Left Bank',
      blocks: [buildLocation("Musée d'Orsay", [48.86, 2.3266], 'Paris, France')],
    },
    {
      label: 'Montmartre',
      blocks: [buildLocation('Sacré-Cœur', [48.8867, 2.3431], 'Paris, France')],
    },
    { label: 'Le Marais', blocks: [buildTime('17:13', null, 'Train home from Gare du Nord')] },
  ],
};
