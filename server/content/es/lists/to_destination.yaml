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
  market:
    label: Market
    target: al mercado
    english: to the market
  railway_station:
    label: Railway station
    target: a la estación de tren
    english: to the railway station
  tourist_office:
    label: Tourist office
    target: a la oficina de turismo
    english: to the tourist office
  beach:
    label: Beach
    target: a la playa
    english: to the beach
  town_centre:
    label: Town centre
    target: al centro
    english: to the town centre
  university:
    label: University
    target: a la universidad
    english: to the university
  shopping_centre:
    label: Shopping centre
    target: al centro comercial
    english: to the shopping centre
  town_hall:
    label: Town hall
    target: al ayuntamiento
    english: to the town hall
