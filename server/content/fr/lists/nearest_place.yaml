label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  bakery:
    label: Bakery
    target: la boulangerie la plus proche
    pronunciation: lah boo-lahnzh-ree lah plew prosh
    english: the nearest bakery
  bank:
    label: Bank
    target: la banque la plus proche
    pronunciation: lah bahnk lah plew prosh
    english: the nearest bank
  beach:
    label: Beach
    target: la plage la plus proche
    pronunciation: lah plahzh lah plew prosh
    english: the nearest beach
  bus_stop:
    label: Bus stop
    target: l’arrêt de bus le plus proche
    pronunciation: lah-reh duh bews luh plew prosh
    english: the nearest bus stop
  car_park:
    label: Car park
    target: le parking le plus proche
    pronunciation: luh pahr-keeng luh plew prosh
    english: the nearest car park
  cash_machine:
    label: Cash machine
    target: le distributeur de billets le plus proche
    pronunciation: luh dees-tree-bew-tuhr duh bee-yeh luh plew prosh
    english: the nearest cash machine
  hairdresser:
    label: Hairdresser
    target: le coiffeur le plus proche
    pronunciation: luh kwah-fuhr luh plew prosh
    english: the nearest hairdresser
  hospital:
    label: Hospital
    target: l’hôpital le plus proche
    pronunciation: loh-pee-tahl luh plew prosh
    english: the nearest hospital
  launderette:
    label: Launderette
    target: la laverie la plus proche
    pronunciation: lah lahv-ree lah plew prosh
    english: the nearest launderette
  market:
    label: Market
    target: le marché le plus proche
    pronunciation: luh mahr-shay luh plew prosh
    english: the nearest market
  metro_station:
    label: Metro station
    target: la station de métro la plus proche
    pronunciation: lah stah-syohn duh may-troh lah plew prosh
    english: the nearest metro station
  petrol_station:
    label: Petrol station
    target: la station-service la plus proche
    pronunciation: lah stah-syohn sehr-vees lah plew prosh
    english: the nearest petrol station
  pharmacy:
    label: Pharmacy
    target: la pharmacie la plus proche
    pronunciation: lah fahr-mah-see lah plew prosh
    english: the nearest pharmacy
  playground:
    label: Playground
    target: l’aire de jeux la plus proche
    pronunciation: lehr duh zhuh lah plew prosh
    english: the nearest playground
  police_station:
    label: Police station
    target: le commissariat le plus proche
    pronunciation: luh koh-mee-sah-ryah luh plew prosh
    english: the nearest police station
  post_office:
    label: Post office
    target: le bureau de poste le plus proche
    pronunciation: luh bew-roh duh post luh plew prosh
    english: the nearest post office
  railway_station:
    label: Railway station
    target: la gare la plus proche
    pronunciation: lah gahr lah plew prosh
    english: the nearest railway station
  supermarket:
    label: Supermarket
    target: le supermarché le plus proche
    pronunciation: luh sew-pehr-mahr-shay luh plew prosh
    english: the nearest supermarket
  taxi_rank:
    label: Taxi rank
    target: la station de taxis la plus proche
    pronunciation: lah stah-syohn duh tahk-see lah plew prosh
    english: the nearest taxi rank
  tourist_office:
    label: Tourist office
    target: l’office de tourisme le plus proche
    pronunciation: loh-fees duh too-reesm luh plew prosh
    english: the nearest tourist office
  restaurant:
    label: Restaurant
    target: le restaurant le plus proche
    pronunciation: luh rehs-toh-rahn luh plew prosh
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: la supérette la plus proche
    pronunciation: lah sew-pay-reht lah plew prosh
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: la piscine la plus proche
    pronunciation: lah pee-seen lah plew prosh
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: le garage le plus proche
    pronunciation: luh gah-rahzh luh plew prosh
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: le magasin de vélos le plus proche
    pronunciation: luh mah-gah-zan duh vay-loh luh plew prosh
    english: the nearest bike shop
  optician:
    label: Optician
    target: l’opticien le plus proche
    pronunciation: lop-tee-syan luh plew prosh
    english: the nearest optician
