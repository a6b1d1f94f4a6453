label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  supermarket:
    label: Supermarket
    target: il supermercato più vicino
    english: the nearest supermarket
  cash_machine:
    label: Cash machine
    target: il bancomat più vicino
    english: the nearest cash machine
  bank:
    label: Bank
    target: la banca più vicina
    english: the nearest bank
  pharmacy:
    label: Pharmacy
    target: la farmacia più vicina
    english: the nearest pharmacy
  hospital:
    label: Hospital
    target: l’ospedale più vicino
    english: the nearest hospital
  police_station:
    label: Police station
    target: il posto di polizia più vicino
    english: the nearest police station
  post_office:
    label: Post office
    target: l’ufficio postale più vicino
    english: the nearest post office
  bakery:
    label: Bakery
    target: la panetteria più vicina
    english: the nearest bakery
  market:
    label: Market
    target: il mercato più vicino
    english: the nearest market
  railway_station:
    label: Railway station
    target: la stazione ferroviaria più vicina
    english: the nearest railway station
  metro_station:
    label: Metro station
    target: la stazione della metro più vicina
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: la fermata dell’autobus più vicina
    english: the nearest bus stop
  taxi_rank:
    label: Taxi rank
    target: il posteggio dei taxi più vicino
    english: the nearest taxi rank
  petrol_station:
    label: Petrol station
    target: il distributore di benzina più vicino
    english: the nearest petrol station
  car_park:
    label: Car park
    target: il parcheggio più vicino
    english: the nearest car park
  tourist_office:
    label: Tourist office
    target: l’ufficio turistico più vicino
    english: the nearest tourist office
  public_toilet:
    label: Public toilet
    target: il bagno pubblico più vicino
    english: the nearest public toilet
  launderette:
    label: Launderette
    target: la lavanderia a gettoni più vicina
    english: the nearest launderette
  hairdresser:
    label: Hairdresser
    target: il parrucchiere più vicino
    english: the nearest hairdresser
  playground:
    label: Playground
    target: il parco giochi più vicino
    english: the nearest playground
  beach:
    label: Beach
    target: la spiaggia più vicina
    english: the nearest beach
  restaurant:
    label: Restaurant
    target: il ristorante più vicino
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: il minimarket più vicino
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: la piscina più vicina
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: l’officina più vicina
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: il negozio di biciclette più vicino
    english: the nearest bike shop
  optician:
    label: Optician
    target: l’ottico più vicino
    english: the nearest optician
