label: Place
picker: choice
default: supermarket
wordCategories: [place]
typed:
  target: '{text}'
  english: '{text}'
items:
  cash_machine:
    label: Cash machine
    target: der nächste Geldautomat
    english: the nearest cash machine
  supermarket:
    label: Supermarket
    target: der nächste Supermarkt
    english: the nearest supermarket
  market:
    label: Market
    target: der nächste Markt
    english: the nearest market
  railway_station:
    label: Railway station
    target: der nächste Bahnhof
    english: the nearest railway station
  taxi_rank:
    label: Taxi rank
    target: der nächste Taxistand
    english: the nearest taxi rank
  car_park:
    label: Car park
    target: der nächste Parkplatz
    english: the nearest car park
  launderette:
    label: Launderette
    target: der nächste Waschsalon
    english: the nearest launderette
  hairdresser:
    label: Hairdresser
    target: der nächste Friseur
    english: the nearest hairdresser
  playground:
    label: Playground
    target: der nächste Spielplatz
    english: the nearest playground
  beach:
    label: Beach
    target: der nächste Strand
    english: the nearest beach
  bank:
    label: Bank
    target: die nächste Bank
    english: the nearest bank
  pharmacy:
    label: Pharmacy
    target: die nächste Apotheke
    english: the nearest pharmacy
  police_station:
    label: Police station
    target: die nächste Polizeiwache
    english: the nearest police station
  post_office:
    label: Post office
    target: die nächste Post
    english: the nearest post office
  bakery:
    label: Bakery
    target: die nächste Bäckerei
    english: the nearest bakery
  metro_station:
    label: Metro station
    target: die nächste U-Bahn-Station
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: die nächste Bushaltestelle
    english: the nearest bus stop
  petrol_station:
    label: Petrol station
    target: die nächste Tankstelle
    english: the nearest petrol station
  tourist_office:
    label: Tourist office
    target: die nächste Touristeninformation
    english: the nearest tourist office
  public_toilet:
    label: Public toilet
    target: die nächste öffentliche Toilette
    english: the nearest public toilet
  hospital:
    label: Hospital
    target: das nächste Krankenhaus
    english: the nearest hospital
  restaurant:
    label: Restaurant
    target: das nächste Restaurant
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: der nächste Minimarkt
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: das nächste Schwimmbad
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: die nächste Autowerkstatt
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: der nächste Fahrradladen
    english: the nearest bike shop
  optician:
    label: Optician
    target: der nächste Optiker
    english: the nearest optician
