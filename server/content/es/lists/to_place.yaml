label: To
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: a {text}
  english: to {text}
items:
  airport:
    label: Airport
    target: al aeropuerto
    english: to the airport
  bus_station:
    label: Bus station
    target: a la estación de autobuses
    english: to the bus station
  port:
    label: Port
    target: al puerto
    english: to the port
  old_town:
    label: Old town
    target: al casco antiguo
    english: to the old town
  cathedral:
    label: Cathedral
    target: a la catedral
    english: to the cathedral
  main_square:
    label: Main square
    target: a la plaza mayor
    english: to the main square
  museum:
    label: Museum
    target: al museo
    english: to the museum
  castle:
    label: Castle
    target: al castillo
    english: to the castle
  stadium:
    label: Stadium
    target: al estadio
    english: to the stadium
  hotel:
    label: Hotel
    target: al hotel
    english: to the hotel
  cash_machine:
    label: Cash machine
    target: al cajero automático
    english: to the cash machine
  bank:
    label: Bank
    target: al banco
    english: to the bank
  pharmacy:
    label: Pharmacy
    target: a la farmacia
    english: to the pharmacy
  hospital:
    label: Hospital
    target: al hospital
    english: to the hospital
  police_station:
    label: Police station
    target: a la comisaría
    english: to the police station
  post_office:
    label: Post office
    target: a la oficina de correos
    english: to the post office
  supermarket:
    label: Supermarket
    target: al supermercado
    english: to the supermarket
  bakery:
    label: Bakery
    target: a la panadería
    english: to the bakery
  market:
    label: Market
    target: al mercado
    english: to the market
  railway_station:
    label: Railway station
    target: a la estación de tren
    english: to the railway station
  metro_station:
    label: Metro station
    target: a la estación de metro
    english: to the metro station
  bus_stop:
    label: Bus stop
    target: a la parada de autobús
    english: to the bus stop
  taxi_rank:
    label: Taxi rank
    target: a la parada de taxis
    english: to the taxi rank
  petrol_station:
    label: Petrol station
    target: a la gasolinera
    english: to the petrol station
  car_park:
    label: Car park
    target: al aparcamiento
    english: to the car park
  tourist_office:
    label: Tourist office
    target: a la oficina de turismo
    english: to the tourist office
  public_toilet:
    label: Public toilet
    target: al aseo público
    english: to the public toilet
  launderette:
    label: Launderette
    target: a la lavandería
    english: to the launderette
  hairdresser:
    label: Hairdresser
    target: a la peluquería
    english: to the hairdresser
  playground:
    label: Playground
    target: al parque infantil
    english: to the playground
  beach:
    label: Beach
    target: a la playa
    english: to the beach
  town_centre:
    label: Town centre
    target: al centro
    english: to the town centre
  swimming_pool:
    label: Swimming pool
    target: a la piscina
    english: to the swimming pool
  repair_garage:
    label: Car repair garage
    target: al taller mecánico
    english: to the car repair garage
