label: To
picker: choice
default: station
typed:
  target: 'zu diesem Ziel: {text}'
  english: 'to this destination: {text}'
items:
  station:
    label: Station
    target: zum Bahnhof
    english: to the station
  main_station:
    label: Main station
    target: zum Hauptbahnhof
    english: to the main station
  airport:
    label: Airport
    target: zum Flughafen
    english: to the airport
  town_centre:
    label: Town centre
    target: ins Zentrum
    english: to the town centre
  old_town:
    label: Old town
    target: in die Altstadt
    english: to the old town
  bus_station:
    label: Bus station
    target: zum Busbahnhof
    english: to the bus station
  underground:
    label: Underground
    target: zur U-Bahn
    english: to the underground
  hospital:
    label: Hospital
    target: zum Krankenhaus
    english: to the hospital
  police_station:
    label: Police station
    target: zur Polizei
    english: to the police station
  town_hall:
    label: Town hall
    target: zum Rathaus
    english: to the town hall
  cathedral:
    label: Cathedral
    target: zum Dom
    english: to the cathedral
  palace:
    label: Palace
    target: zum Schloss
    english: to the palace
  castle:
    label: Castle
    target: zur Burg
    english: to the castle
  museum:
    label: Museum
    target: zum Museum
    english: to the museum
  market:
    label: Market
    target: zum Markt
    english: to the market
  harbour:
    label: Harbour
    target: zum Hafen
    english: to the harbour
  lake:
    label: Lake
    target: zum See
    english: to the lake
  beach:
    label: Beach
    target: zum Strand
    english: to the beach
  zoo:
    label: Zoo
    target: zum Zoo
    english: to the zoo
  stadium:
    label: Stadium
    target: zum Stadion
    english: to the stadium
  opera_house:
    label: Opera house
    target: zur Oper
    english: to the opera house
  exhibition_centre:
    label: Exhibition centre
    target: zur Messe
    english: to the exhibition centre
  cable_car:
    label: Cable car
    target: zur Seilbahn
    english: to the cable car
  university:
    label: University
    target: zur Universität
    english: to the university
  campsite:
    label: Campsite
    target: zum Campingplatz
    english: to the campsite
  youth_hostel:
    label: Youth hostel
    target: zur Jugendherberge
    english: to the youth hostel
  tourist_office:
    label: Tourist office
    target: zur Touristeninformation
    english: to the tourist office
  swimming_pool:
    label: Swimming pool
    target: zum Schwimmbad
    english: to the swimming pool
