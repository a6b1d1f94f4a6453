label: Place
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: cerca de {text}
  english: near {text}
items:
  airport:
    label: Airport
    target: cerca del aeropuerto
    english: near the airport
  bus_station:
    label: Bus station
    target: cerca de la estación de autobuses
    english: near the bus station
  port:
    label: Port
    target: cerca del puerto
    english: near the port
  old_town:
    label: Old town
    target: cerca del casco antiguo
    english: near the old town
  cathedral:
    label: Cathedral
    target: cerca de la catedral
    english: near the cathedral
  main_square:
    label: Main square
    target: cerca de la plaza mayor
    english: near the main square
  museum:
    label: Museum
    target: cerca del museo
    english: near the museum
  castle:
    label: Castle
    target: cerca del castillo
    english: near the castle
  stadium:
    label: Stadium
    target: cerca del estadio
    english: near the stadium
  hotel:
    label: Hotel
    target: cerca del hotel
    english: near the hotel
  cash_machine:
    label: Cash machine
    target: cerca del cajero automático
    english: near the cash machine
  bank:
    label: Bank
    target: cerca del banco
    english: near the bank
  pharmacy:
    label: Pharmacy
    target: cerca de la farmacia
    english: near the pharmacy
  hospital:
    label: Hospital
    target: cerca del hospital
    english: near the hospital
  police_station:
    label: Police station
    target: cerca de la comisaría
    english: near the police station
  post_office:
    label: Post office
    target: cerca de la oficina de correos
    english: near the post office
  supermarket:
    label: Supermarket
    target: cerca del supermercado
    english: near the supermarket
  bakery:
    label: Bakery
    target: cerca de la panadería
    english: near the bakery
  market:
    label: Market
    target: cerca del mercado
    english: near the market
  railway_station:
    label: Railway station
    target: cerca de la estación de tren
    english: near the railway station
  metro_station:
    label: Metro station
    target: cerca de la estación de metro
    english: near the metro station
  bus_stop:
    label: Bus stop
    target: cerca de la parada de autobús
    english: near the bus stop
  taxi_rank:
    label: Taxi rank
    target: cerca de la parada de taxis
    english: near the taxi rank
  petrol_station:
    label: Petrol station
    target: cerca de la gasolinera
    english: near the petrol station
  car_park:
    label: Car park
    target: cerca del aparcamiento
    english: near the car park
  tourist_office:
    label: Tourist office
    target: cerca de la oficina de turismo
    english: near the tourist office
  public_toilet:
    label: Public toilet
    target: cerca del aseo público
    english: near the public toilet
  launderette:
    label: Launderette
    target: cerca de la lavandería
    english: near the launderette
  hairdresser:
    label: Hairdresser
    target: cerca de la peluquería
    english: near the hairdresser
  playground:
    label: Playground
    target: cerca del parque infantil
    english: near the playground
  beach:
    label: Beach
    target: cerca de la playa
    english: near the beach
  town_centre:
    label: Town centre
    target: cerca del centro
    english: near the town centre
