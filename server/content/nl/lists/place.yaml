label: Place
picker: choice
default: station
typed:
  target: '{text}'
  english: '{text}'
items:
  station:
    label: Station
    target: het station
    english: the station
  airport:
    label: Airport
    target: het vliegveld
    english: the airport
  centre:
    label: Centre
    target: het centrum
    english: the centre
  bus_station:
    label: Bus station
    target: het busstation
    english: the bus station
  hotel:
    target: het hotel
    english: the hotel
  hospital:
    label: Hospital
    target: het ziekenhuis
    english: the hospital
  beach:
    label: Beach
    target: het strand
    english: the beach
  harbour:
    label: Harbour
    target: de haven
    english: the harbour
  market:
    label: Market
    target: de markt
    english: the market
  museum:
    label: Museum
    target: het museum
    english: the museum
  park:
    label: Park
    target: het park
    english: the park
  town_hall:
    label: Town hall
    target: het stadhuis
    english: the town hall
  church:
    label: Church
    target: de kerk
    english: the church
  castle:
    label: Castle
    target: het kasteel
    english: the castle
  zoo:
    label: Zoo
    target: de dierentuin
    english: the zoo
  stadium:
    label: Stadium
    target: het stadion
    english: the stadium
  university:
    label: University
    target: de universiteit
    english: the university
  campsite:
    label: Campsite
    target: de camping
    english: the campsite
  restaurant:
    label: Restaurant
    target: het restaurant
    english: the restaurant
  swimming_pool:
    label: Swimming pool
    target: het zwembad
    english: the swimming pool
