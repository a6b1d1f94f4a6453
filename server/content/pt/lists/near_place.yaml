label: Near
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: perto de {text}
  english: near {text}
items:
  airport:
    label: Airport
    target: perto do aeroporto
    english: near the airport
  railway_station:
    label: Railway station
    target: perto da estação de comboios
    english: near the railway station
  bus_station:
    label: Bus station
    target: perto do terminal de autocarros
    english: near the bus station
  metro_station:
    label: Metro station
    target: perto da estação de metro
    english: near the metro station
  town_centre:
    label: Centre
    target: perto do centro
    english: near the centre
  old_town:
    label: Old town
    target: perto do centro histórico
    english: near the old town
  hospital:
    label: Hospital
    target: perto do hospital
    english: near the hospital
  beach:
    label: Beach
    target: perto da praia
    english: near the beach
  market:
    label: Market
    target: perto do mercado
    english: near the market
  castle:
    label: Castle
    target: perto do castelo
    english: near the castle
  cathedral:
    label: Cathedral
    target: perto da sé
    english: near the cathedral
  museum:
    label: Museum
    target: perto do museu
    english: near the museum
  viewpoint:
    label: Viewpoint
    target: perto do miradouro
    english: near the viewpoint
  pier:
    label: Pier
    target: perto do cais
    english: near the pier
  marina:
    label: Marina
    target: perto da marina
    english: near the marina
  stadium:
    label: Stadium
    target: perto do estádio
    english: near the stadium
  university:
    label: University
    target: perto da universidade
    english: near the university
  shopping_centre:
    label: Shopping centre
    target: perto do centro comercial
    english: near the shopping centre
  main_square:
    label: Main square
    target: perto da praça principal
    english: near the main square
  tourist_office:
    label: Tourist office
    target: perto do posto de turismo
    english: near the tourist office
  campsite:
    label: Campsite
    target: perto do parque de campismo
    english: near the campsite
  police_station:
    label: Police station
    target: perto da esquadra
    english: near the police station
