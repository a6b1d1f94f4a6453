label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  cash_machine:
    label: Cash machine
    target: o multibanco mais próximo
    english: the nearest cash machine
  bank:
    label: Bank
    target: o banco mais próximo
    english: the nearest bank
  hospital:
    label: Hospital
    target: o hospital mais próximo
    english: the nearest hospital
  supermarket:
    label: Supermarket
    target: o supermercado mais próximo
    english: the nearest supermarket
  market:
    label: Market
    target: o mercado mais próximo
    english: the nearest market
  car_park:
    label: Car park
    target: o parque de estacionamento mais próximo
    english: the nearest car park
  tourist_office:
    label: Tourist office
    target: o posto de turismo mais próximo
    english: the nearest tourist office
  hairdresser:
    label: Hairdresser
    target: o cabeleireiro mais próximo
    english: the nearest hairdresser
  playground:
    label: Playground
    target: o parque infantil mais próximo
    english: the nearest playground
  pharmacy:
    label: Pharmacy
    target: a farmácia mais próxima
    english: the nearest pharmacy
  police_station:
    label: Police station
    target: a esquadra mais próxima
    english: the nearest police station
  bakery:
    label: Bakery
    target: a padaria mais próxima
    english: the nearest bakery
  railway_station:
    label: Railway station
    target: a estação de comboios mais próxima
    english: the nearest railway station
  metro_station:
    label: Metro station
    target: a estação de metro mais próxima
    english: the nearest metro station
  bus_stop:
    label: Bus stop
    target: a paragem de autocarro mais próxima
    english: the nearest bus stop
  taxi_rank:
    label: Taxi rank
    target: a praça de táxis mais próxima
    english: the nearest taxi rank
  petrol_station:
    label: Petrol station
    target: a bomba de gasolina mais próxima
    english: the nearest petrol station
  public_toilet:
    label: Public toilet
    target: a casa de banho pública mais próxima
    english: the nearest public toilet
  launderette:
    label: Launderette
    target: a lavandaria mais próxima
    english: the nearest launderette
  beach:
    label: Beach
    target: a praia mais próxima
    english: the nearest beach
  post_office:
    label: Post office
    target: a estação de correios mais próxima
    english: the nearest post office
  restaurant:
    label: Restaurant
    target: o restaurante mais próximo
    english: the nearest restaurant
  convenience_store:
    label: Convenience store
    target: a loja de conveniência mais próxima
    english: the nearest convenience store
  swimming_pool:
    label: Swimming pool
    target: a piscina mais próxima
    english: the nearest swimming pool
  repair_garage:
    label: Car repair garage
    target: a oficina de automóveis mais próxima
    english: the nearest car repair garage
  bike_shop:
    label: Bike shop
    target: a loja de bicicletas mais próxima
    english: the nearest bike shop
  optician:
    label: Optician
    target: a ótica mais próxima
    english: the nearest optician
