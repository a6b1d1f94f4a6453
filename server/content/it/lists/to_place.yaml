label: To
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: 'a questa destinazione: {text}'
  english: 'to this destination: {text}'
items:
  railway_station:
    label: Station
    target: alla stazione
    english: to the station
  airport:
    label: Airport
    target: all’aeroporto
    english: to the airport
  town_centre:
    label: Centre
    target: in centro
    english: to the centre
  old_town:
    label: Old town
    target: al centro storico
    english: to the old town
  port:
    label: Port
    target: al porto
    english: to the port
  cathedral:
    label: Cathedral
    target: al duomo
    english: to the cathedral
  museum:
    label: Museum
    target: al museo
    english: to the museum
  castle:
    label: Castle
    target: al castello
    english: to the castle
  main_square:
    label: Main square
    target: alla piazza principale
    english: to the main square
  bus_station:
    label: Bus station
    target: alla stazione degli autobus
    english: to the bus station
  hospital:
    label: Hospital
    target: all’ospedale
    english: to the hospital
  beach:
    label: Beach
    target: alla spiaggia
    english: to the beach
  market:
    label: Market
    target: al mercato
    english: to the market
  stadium:
    label: Stadium
    target: allo stadio
    english: to the stadium
  lake:
    label: Lake
    target: al lago
    english: to the lake
  theatre:
    label: Theatre
    target: al teatro
    english: to the theatre
  university:
    label: University
    target: all’università
    english: to the university
  tourist_office:
    label: Tourist office
    target: all’ufficio turistico
    english: to the tourist office
  this_hotel:
    label: This hotel
    target: a questo albergo
    english: to this hotel
  campsite:
    label: Campsite
    target: al campeggio
    english: to the campsite
  swimming_pool:
    label: Swimming pool
    target: alla piscina
    english: to the swimming pool
