label: Food
picker: choice
default: ham
items:
  ham:
    label: Ham
    target: ham
    english: ham
  young_cheese:
    label: Young cheese
    target: jonge kaas
    english: young cheese
  mature_cheese:
    label: Mature cheese
    target: belegen kaas
    english: mature cheese
  aged_cheese:
    label: Aged cheese
    target: oude kaas
    english: aged cheese
  salami:
    label: Salami
    target: salami
    english: salami
  sliced_chicken:
    label: Sliced chicken
    target: kipfilet
    english: sliced chicken
  roast_beef:
    label: Roast beef
    target: rosbief
    english: roast beef
  mince:
    label: Mince
    target: gehakt
    english: mince
  smoked_salmon:
    label: Smoked salmon
    target: gerookte zalm
    english: smoked salmon
  olives:
    label: Olives
    target: olijven
    english: olives
