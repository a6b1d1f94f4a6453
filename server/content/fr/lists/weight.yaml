label: Weight
picker: stepper
default: '500'
items:
  '50':
    label: 50 g
    target: cinquante grammes
    pronunciation: san-kahnt grahm
    english: 50 grams
  '100':
    label: 100 g
    target: cent grammes
    pronunciation: sahn grahm
    english: 100 grams
  '150':
    label: 150 g
    target: cent cinquante grammes
    pronunciation: sahn san-kahnt grahm
    english: 150 grams
  '200':
    label: 200 g
    target: deux cents grammes
    pronunciation: duh sahn grahm
    english: 200 grams
  '250':
    label: 250 g
    target: deux cent cinquante grammes
    pronunciation: duh sahn san-kahnt grahm
    english: 250 grams
  '300':
    label: 300 g
    target: trois cents grammes
    pronunciation: trwah sahn grahm
    english: 300 grams
  '400':
    label: 400 g
    target: quatre cents grammes
    pronunciation: kah-truh sahn grahm
    english: 400 grams
  '500':
    label: 500 g
    target: cinq cents grammes
    pronunciation: san sahn grahm
    english: 500 grams
  '750':
    label: 750 g
    target: sept cent cinquante grammes
    pronunciation: seht sahn san-kahnt grahm
    english: 750 grams
  '1000':
    label: 1 kg
    target: un kilo
    pronunciation: an kee-loh
    english: a kilo
  '1500':
    label: 1.5 kg
    target: un kilo et demi
    pronunciation: an kee-loh ay duh-mee
    english: a kilo and a half
  '2000':
    label: 2 kg
    target: deux kilos
    pronunciation: duh kee-loh
    english: two kilos
