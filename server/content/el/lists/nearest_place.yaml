label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  cash_machine:
    label: Cash machine
    target: το πιο κοντινό μηχάνημα ανάληψης
    english: the nearest cash machine
  bank:
    label: Bank
    target: η πιο κοντινή τράπεζα
    english: the nearest bank
  pharmacy:
    label: Pharmacy
    target: το πιο κοντινό φαρμακείο
    english: the nearest pharmacy
  hospital:
    label: Hospital
    target: το πιο κοντινό νοσοκομείο
    english: the nearest hospital
  police_station:
    label: Police station
    target: το πιο κοντινό αστυνομικό τμήμα
    english: the nearest police station
  post_office:
    label: Post office
    target: το πιο κοντινό ταχυδρομείο
    english: the nearest post office
  supermarket:
    label: Supermarket
    target: το πιο κοντινό σούπερ μάρκετ
    english: the nearest supermarket
  bakery:
    label: Bakery
    target: ο πιο κοντινός φούρνος
    english: the nearest bakery
  market:
    label: Market
    target: η πιο κοντινή αγορά
    english: the nearest market
  railway_station:
    label: Railway station
    target: ο πιο κοντινός σιδηροδρομικός σταθμός
    english: the nearest railway station
  metro_station:
    label: Metro station
    target: ο πιο κοντινός σταθμός του μετρό
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: η πιο κοντινή στάση λεωφορείου
    english: the nearest bus stop
  taxi_rank:
    label: Taxi rank
    target: η πιο κοντινή πιάτσα ταξί
    english: the nearest taxi rank
  petrol_station:
    label: Petrol station
    target: το πιο κοντινό βενζινάδικο
    english: the nearest petrol station
  car_park:
    label: Car park
    target: το πιο κοντινό πάρκινγκ
    english: the nearest car park
  tourist_office:
    label: Tourist office
    target: το πιο κοντινό γραφείο τουριστικών πληροφοριών
    english: the nearest tourist office
  public_toilet:
    label: Public toilet
    target: η πιο κοντινή δημόσια τουαλέτα
    english: the nearest public toilet
  launderette:
    label: Launderette
    target: το πιο κοντινό πλυντήριο σελφ σέρβις
    english: the nearest launderette
  hairdresser:
    label: Hairdresser
    target: το πιο κοντινό κομμωτήριο
    english: the nearest hairdresser
  playground:
    label: Playground
    target: η πιο κοντινή παιδική χαρά
    english: the nearest playground
  beach:
    label: Beach
    target: η πιο κοντινή παραλία
    english: the nearest beach
  kiosk:
    label: Kiosk
    target: το πιο κοντινό περίπτερο
    english: the nearest kiosk
  restaurant:
    label: Restaurant
    target: το πιο κοντινό εστιατόριο
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: το πιο κοντινό μίνι μάρκετ
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: η πιο κοντινή πισίνα
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: το πιο κοντινό συνεργείο αυτοκινήτων
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: το πιο κοντινό ποδηλατάδικο
    english: the nearest bike shop
  optician:
    label: Optician
    target: το πιο κοντινό κατάστημα οπτικών
    english: the nearest optician
