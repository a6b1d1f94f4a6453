label: Destination
picker: choice
default: island
typed:
  target: 'à cet endroit : {text}'
  pronunciation: ah seht ahn-drwah, {text}
  english: 'to this place: {text}'
items:
  island:
    label: Island
    target: sur l’île
    pronunciation: sewr leel
    english: to the island
  other_shore:
    label: Other shore
    target: sur l’autre rive
    pronunciation: sewr lohtr reev
    english: to the other shore
  harbour:
    label: Harbour
    target: au port
    pronunciation: oh por
    english: to the harbour
  town_centre:
    label: Town centre
    target: au centre-ville
    pronunciation: oh sahntr veel
    english: to the town centre
  beach:
    label: Beach
    target: à la plage
    pronunciation: ah lah plahzh
    english: to the beach
  castle:
    label: Castle
    target: au château
    pronunciation: oh shah-toh
    english: to the castle
  corsica:
    label: Corsica
    target: en Corse
    pronunciation: ahn kors
    english: to Corsica
  lerins_islands:
    label: Lerins islands
    target: aux îles de Lérins
    pronunciation: oh zeel duh lay-rans
    english: to the Lerins islands
  evian:
    label: Evian
    target: à Évian
    pronunciation: ah ay-vyahn
    english: to Evian
  dinard:
    label: Dinard
    target: à Dinard
    pronunciation: ah dee-nahr
    english: to Dinard
