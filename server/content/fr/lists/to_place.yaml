label: Place
picker: choice
default: station
typed:
  target: 'à cet endroit : {text}'
  pronunciation: ah seht ahn-drwah, {text}
  english: 'to this place: {text}'
items:
  town_centre:
    label: Town centre
    target: au centre-ville
    pronunciation: oh sahntr veel
    english: to the town centre
  station:
    label: Station
    target: à la gare
    pronunciation: ah lah gahr
    english: to the station
  bus_station:
    label: Bus station
    target: à la gare routière
    pronunciation: ah lah gahr roo-tyehr
    english: to the bus station
  airport:
    label: Airport
    target: à l’aéroport
    pronunciation: ah lah-ay-roh-por
    english: to the airport
  old_town:
    label: Old town
    target: dans la vieille ville
    pronunciation: dahn lah vyehy veel
    english: to the old town
  town_hall:
    label: Town hall
    target: à l’hôtel de ville
    pronunciation: ah loh-tehl duh veel
    english: to the town hall
  cathedral:
    label: Cathedral
    target: à la cathédrale
    pronunciation: ah lah kah-tay-drahl
    english: to the cathedral
  castle:
    label: Castle
    target: au château
    pronunciation: oh shah-toh
    english: to the castle
  museum:
    label: Museum
    target: au musée
    pronunciation: oh mew-zay
    english: to the museum
  market:
    label: Market
    target: au marché
    pronunciation: oh mahr-shay
    english: to the market
  harbour:
    label: Harbour
    target: au port
    pronunciation: oh por
    english: to the harbour
  beach:
    label: Beach
    target: à la plage
    pronunciation: ah lah plahzh
    english: to the beach
  park:
    label: Park
    target: au parc
    pronunciation: oh pahrk
    english: to the park
  stadium:
    label: Stadium
    target: au stade
    pronunciation: oh stahd
    english: to the stadium
  hospital:
    label: Hospital
    target: à l’hôpital
    pronunciation: ah loh-pee-tahl
    english: to the hospital
  police_station:
    label: Police station
    target: au commissariat
    pronunciation: oh koh-mee-sah-ryah
    english: to the police station
  tourist_office:
    label: Tourist office
    target: à l’office de tourisme
    pronunciation: ah loh-fees duh too-reesm
    english: to the tourist office
  university:
    label: University
    target: à l’université
    pronunciation: ah lew-nee-vehr-see-tay
    english: to the university
  shopping_centre:
    label: Shopping centre
    target: au centre commercial
    pronunciation: oh sahntr koh-mehr-syahl
    english: to the shopping centre
  campsite:
    label: Campsite
    target: au camping
    pronunciation: oh kahn-peeng
    english: to the campsite
  this_hotel:
    label: This hotel
    target: à cet hôtel
    pronunciation: ah seht oh-tehl
    english: to this hotel
  swimming_pool:
    label: Swimming pool
    target: à la piscine
    pronunciation: ah lah pee-seen
    english: to the swimming pool
