label: Place
picker: choice
default: station
typed:
  target: 'près de cet endroit : {text}'
  pronunciation: preh duh seht ahn-drwah, {text}
  english: 'near this place: {text}'
items:
  town_centre:
    label: Town centre
    target: près du centre-ville
    pronunciation: preh dew sahntr veel
    english: near the town centre
  station:
    label: Station
    target: près de la gare
    pronunciation: preh duh lah gahr
    english: near the station
  bus_station:
    label: Bus station
    target: près de la gare routière
    pronunciation: preh duh lah gahr roo-tyehr
    english: near the bus station
  airport:
    label: Airport
    target: près de l’aéroport
    pronunciation: preh duh lah-ay-roh-por
    english: near the airport
  old_town:
    label: Old town
    target: près de la vieille ville
    pronunciation: preh duh lah vyehy veel
    english: near the old town
  town_hall:
    label: Town hall
    target: près de l’hôtel de ville
    pronunciation: preh duh loh-tehl duh veel
    english: near the town hall
  cathedral:
    label: Cathedral
    target: près de la cathédrale
    pronunciation: preh duh lah kah-tay-drahl
    english: near the cathedral
  castle:
    label: Castle
    target: près du château
    pronunciation: preh dew shah-toh
    english: near the castle
  museum:
    label: Museum
    target: près du musée
    pronunciation: preh dew mew-zay
    english: near the museum
  market:
    label: Market
    target: près du marché
    pronunciation: preh dew mahr-shay
    english: near the market
  harbour:
    label: Harbour
    target: près du port
    pronunciation: preh dew por
    english: near the harbour
  beach:
    label: Beach
    target: près de la plage
    pronunciation: preh duh lah plahzh
    english: near the beach
  park:
    label: Park
    target: près du parc
    pronunciation: preh dew pahrk
    english: near the park
  stadium:
    label: Stadium
    target: près du stade
    pronunciation: preh dew stahd
    english: near the stadium
  hospital:
    label: Hospital
    target: près de l’hôpital
    pronunciation: preh duh loh-pee-tahl
    english: near the hospital
  police_station:
    label: Police station
    target: près du commissariat
    pronunciation: preh dew koh-mee-sah-ryah
    english: near the police station
  tourist_office:
    label: Tourist office
    target: près de l’office de tourisme
    pronunciation: preh duh loh-fees duh too-reesm
    english: near the tourist office
  university:
    label: University
    target: près de l’université
    pronunciation: preh duh lew-nee-vehr-see-tay
    english: near the university
  shopping_centre:
    label: Shopping centre
    target: près du centre commercial
    pronunciation: preh dew sahntr koh-mehr-syahl
    english: near the shopping centre
  campsite:
    label: Campsite
    target: près du camping
    pronunciation: preh dew kahn-peeng
    english: near the campsite
