label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  cash_machine:
    label: Cash machine
    target: de dichtstbijzijnde geldautomaat
    english: the nearest cash machine
  bank:
    label: Bank
    target: de dichtstbijzijnde bank
    english: the nearest bank
  pharmacy:
    label: Pharmacy
    target: de dichtstbijzijnde apotheek
    english: the nearest pharmacy
  hospital:
    label: Hospital
    target: het dichtstbijzijnde ziekenhuis
    english: the nearest hospital
  police_station:
    label: Police station
    target: het dichtstbijzijnde politiebureau
    english: the nearest police station
  post_office:
    label: Post office
    target: het dichtstbijzijnde postkantoor
    english: the nearest post office
  supermarket:
    label: Supermarket
    target: de dichtstbijzijnde supermarkt
    english: the nearest supermarket
  bakery:
    label: Bakery
    target: de dichtstbijzijnde bakker
    english: the nearest bakery
  market:
    label: Market
    target: de dichtstbijzijnde markt
    english: the nearest market
  railway_station:
    label: Railway station
    target: het dichtstbijzijnde station
    english: the nearest railway station
  metro_station:
    label: Metro station
    target: het dichtstbijzijnde metrostation
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: de dichtstbijzijnde bushalte
    english: the nearest bus stop
  taxi_rank:
    label: Taxi rank
    target: de dichtstbijzijnde taxistandplaats
    english: the nearest taxi rank
  petrol_station:
    label: Petrol station
    target: het dichtstbijzijnde tankstation
    english: the nearest petrol station
  car_park:
    label: Car park
    target: de dichtstbijzijnde parkeerplaats
    english: the nearest car park
  tourist_office:
    label: Tourist office
    target: het dichtstbijzijnde toeristenbureau
    english: the nearest tourist office
  public_toilet:
    label: Public toilet
    target: het dichtstbijzijnde openbare toilet
    english: the nearest public toilet
  launderette:
    label: Launderette
    target: de dichtstbijzijnde wasserette
    english: the nearest launderette
  hairdresser:
    label: Hairdresser
    target: de dichtstbijzijnde kapper
    english: the nearest hairdresser
  playground:
    label: Playground
    target: de dichtstbijzijnde speeltuin
    english: the nearest playground
  beach:
    label: Beach
    target: het dichtstbijzijnde strand
    english: the nearest beach
  restaurant:
    label: Restaurant
    target: het dichtstbijzijnde restaurant
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: de dichtstbijzijnde buurtwinkel
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: het dichtstbijzijnde zwembad
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: de dichtstbijzijnde autogarage
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: de dichtstbijzijnde fietsenwinkel
    english: the nearest bike shop
  optician:
    label: Optician
    target: de dichtstbijzijnde opticien
    english: the nearest optician
