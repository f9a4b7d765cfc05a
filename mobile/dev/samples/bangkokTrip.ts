import { SAMPLE_IMAGE } from './sampleImage';
import {
  buildChecklist,
  buildLink,
  buildLocation,
  buildPhone,
  buildText,
  buildTime,
  pinBlock,
  type SampleTrip,
} from './sampleTrip';

/** In progress, on its second day. The preview's map has streets for Bangkok only. */
export const BANGKOK_TRIP: SampleTrip = {
  id: '5a000000-0000-4000-8000-000000000002',
  title: 'Bangkok',
  coverEmoji: '🛺',
  startDayOffset: -1,
  tripInfo: [buildPhone('Guesthouse front desk', '+66 2 000 0000')],
  days: [
    {
      label: 'Arrive, Chinatown',
      blocks: [
        buildTime(
          '13:20',
          null,
          'Land at Suvarnabhumi. Airport Rail Link to Phaya Thai, then a taxi.',
        ),
        buildChecklist('On arrival', ['SIM card', 'Cash for the markets', 'Transit cards'], 3),
        buildLocation('Wat Traimit', [13.7377, 100.5136], 'Charoen Krung Road, Samphanthawong'),
        buildTime('18:30', '21:00', 'Street food along Yaowarat Road'),
        buildLocation('Yaowarat Road', [13.7408, 100.5088], 'Chinatown, Bangkok'),
        buildText('Most stalls take cash only. The longest queue is usually worth it.'),
      ],
    },
    {
      label: 'Old City',
      blocks: [
        buildTime(
          '08:30',
          '09:00',
          'Express boat to Tha Chang pier. Take the one with the orange flag.',
        ),
        buildLocation('Grand Palace', [13.75, 100.4913], 'Na Phra Lan Road, Phra Nakhon'),
        buildChecklist('Day bag', ['Tickets', 'Sunscreen', 'Water'], 1),
        buildLink('Palace tickets', 'https://tickets.example.com/grand-palace'),
        buildText('Shoulders and knees must be covered in the temples. Wear shoes that slip off.'),
        buildTime('14:00', '15:30', 'Ferry across the river to Wat Arun'),
        buildLocation(
          'Wat Arun',
          [13.7437, 100.4889],
          'Wang Doem Road, Bangkok Yai',
          'The ferry leaves from Tha Tien pier.',
        ),
        {
          kind: 'image',
          payload: {
            ...SAMPLE_IMAGE,
            remotePath: null,
            caption: 'The view from the east bank at sunset',
          },
        },
        buildTime('19:30', '23:00', 'Dinner by the river, then the flower market'),
        buildLocation('Pak Khlong Talat', [13.7417, 100.4964], 'Chak Phet Road, Phra Nakhon'),
        buildPhone('Taxi', '+66 2 000 0001'),
      ],
    },
    {
      label: 'Markets, fly home',
      blocks: [
        buildLocation('Pratunam Market', [13.7515, 100.5397], 'Ratchaprarop Road, Ratchathewi'),
        buildLocation('Jim Thompson House', [13.7492, 100.5283], 'Soi Kasem San 2, Pathum Wan'),
        pinBlock(buildTime('18:40', null, 'Flight home from Suvarnabhumi')),
      ],
    },
  ],
};
