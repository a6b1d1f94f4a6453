# Every scenario, in display order. The packs and the place importer both read osmTags from here.
# Of the scenarios that list one tag, a special one wins, then a trip one, then a universal one.
# minorOsmTags names the numerous kinds of place, which must not hide a café; see docs/api.md.
# A place's category is a tag's value, so one value must not occur under two keys.
# A venue may link to a place of any scenario in its linkGroup; see docs/deployment.md.
cafe:
  title: Café
  group: universal
  iconName: coffee
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [amenity=cafe, amenity=ice_cream]
restaurant:
  title: Restaurant
  group: universal
  iconName: utensils
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [amenity=restaurant, amenity=fast_food, amenity=food_court, cuisine=ramen, cuisine=sushi, cuisine=pizza, cuisine=tapas, cuisine=greek, cuisine=meyhane]
bakery:
  title: Bakery
  group: universal
  iconName: croissant
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [shop=bakery, shop=pastry, shop=confectionery]
bar:
  title: Bar
  group: universal
  iconName: martini
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [amenity=bar, amenity=pub, amenity=biergarten]
hotel:
  title: Hotel
  group: universal
  iconName: bed-double
  tone: violet
  servesFood: true
  cardKinds: [access]
  osmTags: [tourism=hotel, tourism=hostel, tourism=guest_house, tourism=motel]
train_station:
  title: Train Station
  group: universal
  iconName: train-front
  tone: primary
  cardKinds: [access]
  osmTags: [railway=station, railway=halt, railway=platform]
  minorOsmTags: [railway=platform]
metro_bus:
  title: Metro & Bus
  group: universal
  iconName: bus
  tone: primary
  cardKinds: [access]
  osmTags: [station=subway, station=light_rail, station=monorail, station=funicular, railway=subway_entrance, railway=tram_stop, amenity=bus_station, highway=bus_stop]
  minorOsmTags: [highway=bus_stop]
airport:
  title: Airport
  group: universal
  iconName: plane
  tone: primary
  servesFood: true
  cardKinds: [access]
  osmTags: [aeroway=aerodrome, aeroway=terminal]
museum:
  title: Museum
  group: universal
  iconName: landmark
  tone: violet
  cardKinds: [access]
  linkGroup: sight
  osmTags: [tourism=museum, tourism=gallery, historic=archaeological_site, historic=castle]
pharmacy:
  title: Pharmacy
  group: universal
  iconName: pill
  tone: success
  cardKinds: [health]
  osmTags: [amenity=pharmacy, shop=chemist]
supermarket:
  title: Supermarket
  group: universal
  iconName: shopping-basket
  tone: success
  servesFood: true
  linkGroup: retail
  osmTags: [shop=supermarket, shop=convenience]
taxi:
  title: Taxi
  group: universal
  iconName: car-taxi-front
  tone: primary
  cardKinds: [address]
  osmTags: [amenity=taxi]
doctor:
  title: Doctor
  group: trip
  iconName: stethoscope
  tone: success
  cardKinds: [health]
  osmTags: [amenity=doctors, amenity=clinic, amenity=hospital, amenity=dentist]
  minorOsmTags: [amenity=doctors, amenity=dentist]
police:
  title: Police
  group: trip
  iconName: shield
  tone: primary
  osmTags: [amenity=police]
car_hire:
  title: Car Hire
  group: trip
  iconName: car
  tone: primary
  osmTags: [amenity=car_rental]
driving:
  title: Driving
  group: trip
  iconName: fuel
  tone: warning
  osmTags: [amenity=fuel, shop=car_repair, amenity=charging_station]
  minorOsmTags: [amenity=charging_station]
shopping:
  title: Shopping
  group: trip
  iconName: shirt
  tone: violet
  linkGroup: retail
  osmTags: [shop=clothes, shop=shoes, shop=gift, shop=department_store, shop=mall, shop=souvenir]
  minorOsmTags: [shop=clothes, shop=shoes, shop=gift, shop=department_store, shop=mall, shop=souvenir]
bank_post:
  title: Bank & Post
  group: trip
  iconName: banknote
  tone: success
  osmTags: [amenity=bank, amenity=post_office, amenity=bureau_de_change, amenity=atm]
  minorOsmTags: [amenity=bank, amenity=atm]
phone_shop:
  title: Phone Shop
  group: trip
  iconName: smartphone
  tone: violet
  osmTags: [shop=mobile_phone, shop=telecommunication]
holiday_rental:
  title: Holiday Rental
  group: trip
  iconName: house
  tone: warning
  osmTags: [tourism=apartment, tourism=chalet, tourism=camp_site, shop=laundry]
  minorOsmTags: [tourism=apartment]
tourist_office:
  title: Tourist Office
  group: trip
  iconName: info
  tone: primary
  osmTags: [information=office]
directions:
  title: Directions
  group: trip
  iconName: signpost
  tone: warning
  osmTags: []
small_talk:
  title: Small Talk
  group: trip
  iconName: messages-square
  tone: success
  osmTags: []
place_of_worship:
  title: Place of Worship
  group: trip
  iconName: church
  tone: violet
  linkGroup: sight
  osmTags: [amenity=place_of_worship, religion=shinto, religion=buddhist]
outdoor_sight:
  title: Parks & Views
  group: trip
  iconName: tree-deciduous
  tone: success
  linkGroup: sight
  osmTags: [leisure=park, tourism=viewpoint, leisure=garden, historic=monument, place=square, tourism=attraction]
  minorOsmTags: [leisure=park, tourism=viewpoint, leisure=garden, historic=monument, place=square, tourism=attraction]
attraction:
  title: Attraction
  group: trip
  iconName: ferris-wheel
  tone: danger
  cardKinds: [access]
  linkGroup: sight
  osmTags: [tourism=zoo, tourism=aquarium, tourism=theme_park, amenity=theatre, leisure=stadium]
market:
  title: Market
  group: trip
  iconName: carrot
  tone: success
  servesFood: true
  linkGroup: retail
  osmTags: [amenity=marketplace]
boat_cable_car:
  title: Boat & Cable Car
  group: trip
  iconName: cable-car
  tone: primary
  cardKinds: [access]
  osmTags: [amenity=ferry_terminal, station=funicular, station=aerialway]
ramen_counter:
  title: Ramen Counter
  group: special
  iconName: soup
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=ramen]
sushi_bar:
  title: Sushi Bar
  group: special
  iconName: fish
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=sushi]
izakaya:
  title: Izakaya
  group: special
  iconName: flame
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [amenity=pub]
convenience_store:
  title: Convenience Store
  group: special
  iconName: store
  tone: success
  servesFood: true
  linkGroup: retail
  osmTags: [shop=convenience]
onsen:
  title: Onsen
  group: special
  iconName: bath
  tone: primary
  osmTags: [amenity=public_bath]
shrine_temple:
  title: Shrine & Temple
  group: special
  iconName: bell-ring
  tone: violet
  linkGroup: sight
  osmTags: [religion=shinto, religion=buddhist]
gelateria:
  title: Gelateria
  group: special
  iconName: ice-cream-cone
  tone: violet
  servesFood: true
  linkGroup: food
  osmTags: [amenity=ice_cream]
pasticceria:
  title: Pasticceria
  group: special
  iconName: cake-slice
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [shop=pastry, shop=confectionery]
pizzeria:
  title: Pizzeria
  group: special
  iconName: pizza
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=pizza]
tapas_bar:
  title: Tapas Bar
  group: special
  iconName: ham
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=tapas]
beer_garden:
  title: Beer Garden
  group: special
  iconName: trees
  tone: success
  servesFood: true
  linkGroup: food
  osmTags: [amenity=biergarten]
thermal_spa:
  title: Thermal Spa
  group: special
  iconName: waves-ladder
  tone: primary
  osmTags: [amenity=public_bath]
pastelaria:
  title: Pastelaria
  group: special
  iconName: cookie
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [shop=pastry, shop=confectionery]
fado_house:
  title: Fado House
  group: special
  iconName: guitar
  tone: violet
  servesFood: true
  linkGroup: food
  osmTags: []
bike_rental:
  title: Bike Rental
  group: special
  iconName: bike
  tone: success
  osmTags: [amenity=bicycle_rental]
  minorOsmTags: [amenity=bicycle_rental]
brown_cafe:
  title: Brown Café
  group: special
  iconName: beer
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [amenity=pub]
hamam:
  title: Hamam
  group: special
  iconName: droplets
  tone: primary
  osmTags: [amenity=public_bath]
bazaar:
  title: Bazaar
  group: special
  iconName: shopping-bag
  tone: warning
  servesFood: true
  linkGroup: retail
  osmTags: [amenity=marketplace]
meyhane:
  title: Meyhane
  group: special
  iconName: glass-water
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=meyhane]
taverna:
  title: Taverna
  group: special
  iconName: salad
  tone: danger
  servesFood: true
  linkGroup: food
  osmTags: [cuisine=greek]
ferry:
  title: Ferry
  group: special
  iconName: ship
  tone: primary
  servesFood: true
  cardKinds: [access]
  osmTags: [amenity=ferry_terminal]
archaeological_site:
  title: Archaeological Site
  group: special
  iconName: amphora
  tone: violet
  linkGroup: sight
  osmTags: [historic=archaeological_site]
beer_hall:
  title: Beer Hall
  group: special
  iconName: beer
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [amenity=pub, amenity=biergarten]
spa:
  title: Spa
  group: special
  iconName: droplets
  tone: primary
  osmTags: [amenity=public_bath]
fromagerie:
  title: Fromagerie
  group: special
  iconName: milk
  tone: warning
  servesFood: true
  linkGroup: food
  osmTags: [shop=cheese]
winery:
  title: Winery
  group: special
  iconName: grape
  tone: violet
  servesFood: true
  linkGroup: food
  osmTags: [craft=winery, shop=wine]
beach:
  title: Beach
  group: special
  iconName: umbrella
  tone: warning
  servesFood: true
  osmTags: [natural=beach, leisure=beach_resort]
ski_resort:
  title: Ski Resort
  group: special
  iconName: mountain-snow
  tone: primary
  servesFood: true
  osmTags: [landuse=winter_sports, shop=ski, amenity=ski_rental]
basics:
  title: Basics
  group: essentials
  iconName: message-circle
  tone: primary
  osmTags: []
numbers_time:
  title: Numbers & Time
  group: essentials
  iconName: clock
  tone: violet
  osmTags: []
emergency:
  title: Emergency
  group: essentials
  iconName: siren
  tone: danger
  cardKinds: [health]
  osmTags: []
allergies_diet:
  title: Allergies & Diet
  group: essentials
  iconName: wheat-off
  tone: success
  servesFood: true
  osmTags: []
