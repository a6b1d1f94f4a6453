import type { CardParts, Line } from '../../../src/domain/models';
import { type CardEntry, COELIAC_ENTRY, createUser, type Person } from '../../../src/domain/people';
import type { CardContext } from '../../../src/features/cards/buildCard';

function createLine(target: string, english: string): Line {
  return { target, english, pronunciation: '', audioText: target };
}

/** The stories speak of one person, so every relation has the same statement. */
function createGroup(title: [string, string], statement: [string, string]) {
  const line = createLine(...statement);
  const statements = {
    self: line,
    son: line,
    daughter: line,
    malePartner: line,
    femalePartner: line,
  };
  return { title: createLine(...title), statements };
}

function createQuestion(question: [string, string], ...replies: [string, string, string?][]) {
  const responses = replies.map(([target, english, suitability]) => ({
    ...createLine(target, english),
    suitability,
  }));
  return { ...createLine(...question), responses };
}

const ITEMS: [key: string, target: string, english: string, detail?: Line][] = [
  ['peanuts', 'cacahuete', 'peanut'],
  ['sesame', 'sésamo', 'sesame'],
  ['kiwi', 'kiwi', 'kiwi'],
  ['tree_nuts', 'frutos de cáscara', 'tree nuts'],
  ['egg', 'huevo', 'egg'],
  ['celery', 'apio', 'celery'],
  ['mustard', 'mostaza', 'mustard'],
  [
    'gluten',
    'gluten',
    'gluten',
    createLine('Trigo, cebada, centeno y avena.', 'Wheat, barley, rye and oats.'),
  ],
  ['lactose', 'lactosa', 'lactose'],
  ['pork', 'cerdo', 'pork', createLine('También jamón y manteca.', 'Also ham and lard.')],
  ['penicillin', 'penicilina', 'penicillin'],
  ['epilepsy', 'epilepsia', 'epilepsy'],
  ['levetiracetam', 'levetiracetam', 'levetiracetam'],
  ['wheelchair', 'silla de ruedas', 'wheelchair'],
];

const foodQuestion = createQuestion(
  ['Ni siquiera trazas. ¿Puede comer este plato?', 'Not even traces. Can he eat this dish?'],
  ['No lleva ninguno, ni trazas.', 'It has none of them, not even traces.', 'suitable'],
  ['Lleva alguno, o puede llevarlo.', 'It has one of them, or may do.', 'unsuitable'],
  ['No lo sé. Voy a preguntar.', 'I don’t know. I’ll ask.', 'unknown'],
);
const helpQuestion = createQuestion(
  ['¿Puede ayudarnos?', 'Can you help us?'],
  ['Sí, claro.', 'Yes, of course.'],
  ['Un momento, voy a consultarlo.', 'One moment, I’ll check.'],
);

const parts: CardParts = {
  healthTitle: createLine('Información médica', 'Medical information'),
  addressTitle: createLine('Dirección', 'Address'),
  precaution: createLine('Use sartenes y utensilios limpios.', 'Use clean pans and utensils.'),
  groups: {
    allergy: createGroup(
      ['Alergia alimentaria grave', 'Severe food allergy'],
      ['Mi hijo no puede tomar nada que lleve:', 'My son must not have anything containing:'],
    ),
    coeliac: createGroup(
      ['Celiaquía', 'Coeliac disease'],
      ['No puede tomar:', 'He must not have:'],
    ),
    intolerance: createGroup(
      ['Intolerancia', 'Intolerance'],
      ['Le sienta mal:', 'This makes him ill:'],
    ),
    diet: createGroup(['Dieta', 'Diet'], ['Por elección, no toma:', 'By choice, he does not eat:']),
    medicineAllergy: createGroup(
      ['Alergia a medicamentos', 'Allergy to medicines'],
      ['No se le debe dar:', 'He must not be given:'],
    ),
    condition: createGroup(['Enfermedades', 'Conditions'], ['Mi hijo tiene:', 'My son has:']),
    medicine: createGroup(['Medicación', 'Medicines'], ['Mi hijo toma:', 'My son takes:']),
    access: createGroup(['Accesibilidad', 'Access needs'], ['Mi hijo usa:', 'My son uses:']),
  },
  questions: {
    allergy: foodQuestion,
    diet: { ...foodQuestion, ...createLine('¿Puede comer este plato?', 'Can he eat this dish?') },
    health: helpQuestion,
    access: helpQuestion,
    address: { ...helpQuestion, ...createLine('Lléveme aquí, por favor.', 'Please take me here.') },
  },
  items: ITEMS.map(([key, target, english, detail]) => ({
    key,
    ...createLine(target, english),
    detail,
  })),
};

export const cardContext: CardContext = {
  languageCode: 'es',
  speakerGender: null,
  slotLists: [],
  parts,
  vocabulary: [],
};

export function createEntries(group: string, ...keys: string[]): CardEntry[] {
  return keys.map(key => ({
    group,
    key,
    label: key.replace(/^./, c => c.toUpperCase()).replace('_', ' '),
  }));
}

export const sam: Person = {
  id: 'sam',
  relation: 'son',
  name: 'Sam',
  entries: [
    ...createEntries('allergy', 'peanuts', 'sesame', 'kiwi'),
    ...createEntries('medicineAllergy', 'penicillin'),
    ...createEntries('condition', 'epilepsy'),
    ...createEntries('medicine', 'levetiracetam'),
    ...createEntries('access', 'wheelchair'),
  ],
};

export const tenFoodEntries = [
  ...createEntries('allergy', 'peanuts', 'sesame', 'kiwi', 'tree_nuts', 'egg', 'celery', 'mustard'),
  COELIAC_ENTRY,
  ...createEntries('intolerance', 'lactose'),
  ...createEntries('diet', 'pork'),
];

export const people = [createUser(['vegetarian']), sam];
export const WITH_CARDS = { parameters: { settings: { people } } };
