label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  cash_machine:
    label: Cash machine
    target: bankomat
    english: cash machine
  bank:
    label: Bank
    target: banka
    english: bank
  pharmacy:
    label: Pharmacy
    target: lékárna
    english: pharmacy
  hospital:
    label: Hospital
    target: nemocnice
    english: hospital
  police_station:
    label: Police station
    target: policejní stanice
    english: police station
  post_office:
    label: Post office
    target: pošta
    english: post office
  supermarket:
    label: Supermarket
    target: supermarket
    english: supermarket
  bakery:
    label: Bakery
    target: pekárna
    english: bakery
  market:
    label: Market
    target: trh
    english: market
  railway_station:
    label: Railway station
    target: nádraží
    english: railway station
  metro_station:
    label: Metro station
    target: stanice metra
    english: metro station
  bus_stop:
    label: Bus stop
    target: autobusová zastávka
    english: bus stop
  taxi_rank:
    label: Taxi rank
    target: stanoviště taxi
    english: taxi rank
  petrol_station:
    label: Petrol station
    target: benzinka
    english: petrol station
  car_park:
    label: Car park
    target: parkoviště
    english: car park
  tourist_office:
    label: Tourist office
    target: informační centrum
    english: tourist office
  public_toilet:
    label: Public toilet
    target: veřejný záchod
    english: public toilet
  launderette:
    label: Launderette
    target: samoobslužná prádelna
    english: launderette
  hairdresser:
    label: Hairdresser
    target: kadeřnictví
    english: hairdresser
  playground:
    label: Playground
    target: dětské hřiště
    english: playground
  beach:
    label: Beach
    target: pláž
    english: beach
  restaurant:
    label: Restaurant
    target: restaurace
    english: restaurant
  convenience_store:
    label: Convenience store
    target: večerka
    english: convenience store
  swimming_pool:
    label: Swimming pool
    target: bazén
    english: swimming pool
  repair_garage:
    label: Car repair garage
    target: autoservis
    english: car repair garage
  bike_shop:
    label: Bike shop
    target: prodejna kol
    english: bike shop
  optician:
    label: Optician
    target: oční optika
    english: optician
