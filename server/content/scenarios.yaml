# Every scenario, in display order. The packs and the place importer both read osmTags from here.
# A special scenario wins over a universal one that lists the same tag.
# A place's category is a tag's value, so one value must not occur under two keys.
cafe:
  title: Café
  group: universal
  osmTags: [amenity=cafe, amenity=ice_cream]
restaurant:
  title: Restaurant
  group: universal
  osmTags: [amenity=restaurant, amenity=fast_food, amenity=food_court, cuisine=ramen, cuisine=sushi, cuisine=pizza, cuisine=tapas, cuisine=greek, cuisine=meyhane]
bakery:
  title: Bakery
  group: universal
  osmTags: [shop=bakery, shop=pastry, shop=confectionery]
bar:
  title: Bar
  group: universal
  osmTags: [amenity=bar, amenity=pub, amenity=biergarten]
hotel:
  title: Hotel
  group: universal
  osmTags: [tourism=hotel, tourism=hostel, tourism=guest_house, tourism=motel]
train_station:
  title: Train Station
  group: universal
  osmTags: [railway=station, railway=halt]
metro_bus:
  title: Metro & Bus
  group: universal
  osmTags: [station=subway, station=light_rail, station=monorail, station=funicular, railway=subway_entrance, railway=tram_stop, amenity=bus_station, highway=bus_stop]
airport:
  title: Airport
  group: universal
  osmTags: [aeroway=aerodrome, aeroway=terminal]
museum:
  title: Museum
  group: universal
  osmTags: [tourism=museum, tourism=gallery, historic=archaeological_site]
pharmacy:
  title: Pharmacy
  group: universal
  osmTags: [amenity=pharmacy, shop=chemist]
supermarket:
  title: Supermarket
  group: universal
  osmTags: [shop=supermarket, shop=convenience]
taxi:
  title: Taxi
  group: universal
  osmTags: [amenity=taxi]
ramen_counter:
  title: Ramen Counter
  group: special
  osmTags: [cuisine=ramen]
sushi_bar:
  title: Sushi Bar
  group: special
  osmTags: [cuisine=sushi]
izakaya:
  title: Izakaya
  group: special
  osmTags: [amenity=pub]
convenience_store:
  title: Convenience Store
  group: special
  osmTags: [shop=convenience]
onsen:
  title: Onsen
  group: special
  osmTags: [amenity=public_bath]
shrine_temple:
  title: Shrine & Temple
  group: special
  osmTags: [religion=shinto, religion=buddhist]
gelateria:
  title: Gelateria
  group: special
  osmTags: [amenity=ice_cream]
pasticceria:
  title: Pasticceria
  group: special
  osmTags: [shop=pastry, shop=confectionery]
pizzeria:
  title: Pizzeria
  group: special
  osmTags: [cuisine=pizza]
tapas_bar:
  title: Tapas Bar
  group: special
  osmTags: [cuisine=tapas]
beer_garden:
  title: Beer Garden
  group: special
  osmTags: [amenity=biergarten]
thermal_spa:
  title: Thermal Spa
  group: special
  osmTags: [amenity=public_bath]
pastelaria:
  title: Pastelaria
  group: special
  osmTags: [shop=pastry, shop=confectionery]
fado_house:
  title: Fado House
  group: special
  osmTags: []
bike_rental:
  title: Bike Rental
  group: special
  osmTags: [amenity=bicycle_rental]
brown_cafe:
  title: Brown Café
  group: special
  osmTags: [amenity=pub]
hamam:
  title: Hamam
  group: special
  osmTags: [amenity=public_bath]
bazaar:
  title: Bazaar
  group: special
  osmTags: [amenity=marketplace]
meyhane:
  title: Meyhane
  group: special
  osmTags: [cuisine=meyhane]
taverna:
  title: Taverna
  group: special
  osmTags: [cuisine=greek]
ferry:
  title: Ferry
  group: special
  osmTags: [amenity=ferry_terminal]
archaeological_site:
  title: Archaeological Site
  group: special
  osmTags: [historic=archaeological_site]
beer_hall:
  title: Beer Hall
  group: special
  osmTags: [amenity=pub, amenity=biergarten]
spa:
  title: Spa
  group: special
  osmTags: [amenity=public_bath]
market:
  title: Market
  group: special
  osmTags: [amenity=marketplace]
fromagerie:
  title: Fromagerie
  group: special
  osmTags: [shop=cheese]
winery:
  title: Winery
  group: special
  osmTags: [craft=winery, shop=wine]
beach:
  title: Beach
  group: special
  osmTags: [natural=beach, leisure=beach_resort]
ski_resort:
  title: Ski Resort
  group: special
  osmTags: [landuse=winter_sports, shop=ski, amenity=ski_rental]
basics:
  title: Basics
  group: essentials
  osmTags: []
numbers_time:
  title: Numbers & Time
  group: essentials
  osmTags: []
emergency:
  title: Emergency
  group: essentials
  osmTags: []
allergies_diet:
  title: Allergies & Diet
  group: essentials
  osmTags: []
