label: To
picker: choice
default: town_centre
wordCategories: [place]
typed:
  target: para {text}
  english: to {text}
items:
  airport:
    label: Airport
    target: para o aeroporto
    english: to the airport
  railway_station:
    label: Railway station
    target: para a estação de comboios
    english: to the railway station
  bus_station:
    label: Bus station
    target: para o terminal de autocarros
    english: to the bus station
  metro_station:
    label: Metro station
    target: para a estação de metro
    english: to the metro station
  town_centre:
    label: Centre
    target: para o centro
    english: to the centre
  old_town:
    label: Old town
    target: para o centro histórico
    english: to the old town
  hospital:
    label: Hospital
    target: para o hospital
    english: to the hospital
  beach:
    label: Beach
    target: para a praia
    english: to the beach
  market:
    label: Market
    target: para o mercado
    english: to the market
  castle:
    label: Castle
    target: para o castelo
    english: to the castle
  cathedral:
    label: Cathedral
    target: para a sé
    english: to the cathedral
  museum:
    label: Museum
    target: para o museu
    english: to the museum
  viewpoint:
    label: Viewpoint
    target: para o miradouro
    english: to the viewpoint
  pier:
    label: Pier
    target: para o cais
    english: to the pier
  marina:
    label: Marina
    target: para a marina
    english: to the marina
  stadium:
    label: Stadium
    target: para o estádio
    english: to the stadium
  university:
    label: University
    target: para a universidade
    english: to the university
  shopping_centre:
    label: Shopping centre
    target: para o centro comercial
    english: to the shopping centre
  main_square:
    label: Main square
    target: para a praça principal
    english: to the main square
  tourist_office:
    label: Tourist office
    target: para o posto de turismo
    english: to the tourist office
  campsite:
    label: Campsite
    target: para o parque de campismo
    english: to the campsite
  police_station:
    label: Police station
    target: para a esquadra
    english: to the police station
  this_hotel:
    label: This hotel
    target: para este hotel
    english: to this hotel
  swimming_pool:
    label: Swimming pool
    target: para a piscina
    english: to the swimming pool
