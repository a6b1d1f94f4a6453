label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  cash_machine:
    label: Cash machine
    target: el cajero automático más cercano
    english: the nearest cash machine
  bank:
    label: Bank
    target: el banco más cercano
    english: the nearest bank
  pharmacy:
    label: Pharmacy
    target: la farmacia más cercana
    english: the nearest pharmacy
  hospital:
    label: Hospital
    target: el hospital más cercano
    english: the nearest hospital
  police_station:
    label: Police station
    target: la comisaría más cercana
    english: the nearest police station
  post_office:
    label: Post office
    target: la oficina de correos más cercana
    english: the nearest post office
  supermarket:
    label: Supermarket
    target: el supermercado más cercano
    english: the nearest supermarket
  bakery:
    label: Bakery
    target: la panadería más cercana
    english: the nearest bakery
  market:
    label: Market
    target: el mercado más cercano
    english: the nearest market
  railway_station:
    label: Railway station
    target: la estación de tren más cercana
    english: the nearest railway station
  metro_station:
    label: Metro station
    target: la estación de metro más cercana
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: la parada de autobús más cercana
    english: the nearest bus stop
  taxi_rank:
    label: Taxi rank
    target: la parada de taxis más cercana
    english: the nearest taxi rank
  petrol_station:
    label: Petrol station
    target: la gasolinera más cercana
    english: the nearest petrol station
  car_park:
    label: Car park
    target: el aparcamiento más cercano
    english: the nearest car park
  tourist_office:
    label: Tourist office
    target: la oficina de turismo más cercana
    english: the nearest tourist office
  public_toilet:
    label: Public toilet
    target: el aseo público más cercano
    english: the nearest public toilet
  launderette:
    label: Launderette
    target: la lavandería más cercana
    english: the nearest launderette
  hairdresser:
    label: Hairdresser
    target: la peluquería más cercana
    english: the nearest hairdresser
  playground:
    label: Playground
    target: el parque infantil más cercano
    english: the nearest playground
  beach:
    label: Beach
    target: la playa más cercana
    english: the nearest beach
  restaurant:
    label: Restaurant
    target: el restaurante más cercano
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: la tienda de alimentación más cercana
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: la piscina más cercana
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: el taller mecánico más cercano
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: la tienda de bicicletas más cercana
    english: the nearest bike shop
  optician:
    label: Optician
    target: la óptica más cercana
    english: the nearest optician
