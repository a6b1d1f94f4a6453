healthTitle:
  target: Medische gegevens
  english: Medical information
addressTitle:
  target: Adres
  english: Address
precaution:
  target: Gebruik alstublieft schone pannen, schone snijplanken en schoon keukengerei.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Ernstige voedselallergie
      english: Severe food allergy
    statements:
      self:
        target: 'Ik heb een ernstige allergie. Ik mag niets eten of drinken waar het volgende in zit:'
        english: 'I have a severe allergy. I must not eat or drink anything containing:'
      son:
        target: 'Mijn zoon heeft een ernstige allergie. Hij mag niets eten of drinken waar het volgende in zit:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing:'
      daughter:
        target: 'Mijn dochter heeft een ernstige allergie. Zij mag niets eten of drinken waar het volgende in zit:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing:'
      malePartner:
        target: 'Mijn partner heeft een ernstige allergie. Hij mag niets eten of drinken waar het volgende in zit:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Mijn partner heeft een ernstige allergie. Zij mag niets eten of drinken waar het volgende in zit:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing:'
  coeliac:
    title:
      target: Coeliakie
      english: Coeliac disease
    statements:
      self:
        target: 'Ik heb coeliakie. Ik mag niets eten of drinken waar het volgende in zit:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
      son:
        target: 'Mijn zoon heeft coeliakie. Hij mag niets eten of drinken waar het volgende in zit:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'Mijn dochter heeft coeliakie. Zij mag niets eten of drinken waar het volgende in zit:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'Mijn partner heeft coeliakie. Hij mag niets eten of drinken waar het volgende in zit:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Mijn partner heeft coeliakie. Zij mag niets eten of drinken waar het volgende in zit:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Voedselintolerantie
      english: Food intolerance
    statements:
      self:
        target: 'Ik heb een intolerantie en word ziek van het volgende:'
        english: 'I have an intolerance. These make me ill:'
      son:
        target: 'Mijn zoon heeft een intolerantie en wordt ziek van het volgende:'
        english: 'My son has an intolerance. These make him ill:'
      daughter:
        target: 'Mijn dochter heeft een intolerantie en wordt ziek van het volgende:'
        english: 'My daughter has an intolerance. These make her ill:'
      malePartner:
        target: 'Mijn partner heeft een intolerantie en wordt ziek van het volgende:'
        english: 'My partner has an intolerance. These make him ill:'
      femalePartner:
        target: 'Mijn partner heeft een intolerantie en wordt ziek van het volgende:'
        english: 'My partner has an intolerance. These make her ill:'
  diet:
    title:
      target: Dieetwensen
      english: Dietary requirements
    statements:
      self:
        target: 'Uit eigen keuze of overtuiging eet of drink ik het volgende niet:'
        english: 'By choice or belief, I do not eat or drink:'
      son:
        target: 'Mijn zoon eet of drinkt uit eigen keuze of overtuiging het volgende niet:'
        english: 'By choice or belief, my son does not eat or drink:'
      daughter:
        target: 'Mijn dochter eet of drinkt uit eigen keuze of overtuiging het volgende niet:'
        english: 'By choice or belief, my daughter does not eat or drink:'
      malePartner:
        target: 'Mijn partner eet of drinkt uit eigen keuze of overtuiging het volgende niet:'
        english: 'By choice or belief, my partner does not eat or drink:'
      femalePartner:
        target: 'Mijn partner eet of drinkt uit eigen keuze of overtuiging het volgende niet:'
        english: 'By choice or belief, my partner does not eat or drink:'
  condition:
    title:
      target: Medische situatie
      english: Medical conditions
    statements:
      self:
        target: 'Bij mij is sprake van:'
        english: 'I have these conditions:'
      son:
        target: 'Bij mijn zoon is sprake van:'
        english: 'My son has these conditions:'
      daughter:
        target: 'Bij mijn dochter is sprake van:'
        english: 'My daughter has these conditions:'
      malePartner:
        target: 'Bij mijn partner is sprake van:'
        english: 'My partner has these conditions:'
      femalePartner:
        target: 'Bij mijn partner is sprake van:'
        english: 'My partner has these conditions:'
  medicine:
    title:
      target: Medicijnen
      english: Medicines
    statements:
      self:
        target: 'Ik gebruik:'
        english: 'I take:'
      son:
        target: 'Mijn zoon gebruikt:'
        english: 'My son takes:'
      daughter:
        target: 'Mijn dochter gebruikt:'
        english: 'My daughter takes:'
      malePartner:
        target: 'Mijn partner gebruikt:'
        english: 'My partner takes:'
      femalePartner:
        target: 'Mijn partner gebruikt:'
        english: 'My partner takes:'
  medicineAllergy:
    title:
      target: Allergie voor medicijnen
      english: Allergy to medicines
    statements:
      self:
        target: 'Ik ben allergisch voor deze middelen en mag ze niet krijgen:'
        english: 'I am allergic to these and must not be given them:'
      son:
        target: 'Mijn zoon is allergisch voor deze middelen en mag ze niet krijgen:'
        english: 'My son is allergic to these and must not be given them:'
      daughter:
        target: 'Mijn dochter is allergisch voor deze middelen en mag ze niet krijgen:'
        english: 'My daughter is allergic to these and must not be given them:'
      malePartner:
        target: 'Mijn partner is allergisch voor deze middelen en mag ze niet krijgen:'
        english: 'My partner is allergic to these and must not be given them:'
      femalePartner:
        target: 'Mijn partner is allergisch voor deze middelen en mag ze niet krijgen:'
        english: 'My partner is allergic to these and must not be given them:'
  access:
    title:
      target: Toegankelijkheid
      english: Access needs
    statements:
      self:
        target: 'Houd bij mij rekening met het volgende:'
        english: 'Please take the following into account for me:'
      son:
        target: 'Houd bij mijn zoon rekening met het volgende:'
        english: 'Please take the following into account for my son:'
      daughter:
        target: 'Houd bij mijn dochter rekening met het volgende:'
        english: 'Please take the following into account for my daughter:'
      malePartner:
        target: 'Houd bij mijn partner rekening met het volgende:'
        english: 'Please take the following into account for my partner:'
      femalePartner:
        target: 'Houd bij mijn partner rekening met het volgende:'
        english: 'Please take the following into account for my partner:'
questions:
  allergy:
    target: Is dit gerecht vrij van alles wat hier genoemd wordt, ook van sporen daarvan?
    english: Is this dish free of everything listed here, even traces?
    responses:
      - target: Er zit niets van dit alles in, ook geen sporen.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Er zit minstens één van deze dingen in, of dat zou kunnen.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Dat weet ik niet. Ik vraag het na.
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: Is dit gerecht vrij van alles wat hier genoemd wordt?
    english: Is this dish free of everything listed here?
    responses:
      - target: Er zit niets van dit alles in.
        english: It contains none of them.
        suitability: suitable
      - target: Er zit minstens één van deze dingen in, of dat zou kunnen.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Dat weet ik niet. Ik vraag het na.
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Houd alstublieft rekening met dit alles voordat u medicijnen geeft of met een behandeling begint.
    english: Please take all of this into account before giving any medicine or starting any treatment.
    responses:
      - target: Ik heb het gelezen en houd er rekening mee.
        english: I’ve read it and will take it into account.
      - target: Ik overleg eerst met een arts.
        english: I’ll consult a doctor first.
      - target: Ik regel een tolk.
        english: I’ll arrange an interpreter.
  access:
    target: Kunt u helpen?
    english: Can you help?
    responses:
      - target: Ja, ik help u graag.
        english: Yes, I’ll be glad to help.
      - target: Een ogenblik, ik haal een collega.
        english: One moment, I’ll get a colleague.
      - target: Het spijt me, dat kan hier niet.
        english: I’m sorry, that isn’t possible here.
  address:
    target: Wilt u me naar dit adres brengen?
    english: Would you take me to this address?
    responses:
      - target: Ja, stapt u maar in.
        english: Yes, get in.
      - target: Ik zoek het even op.
        english: I’ll just look it up.
      - target: Sorry, daar rijd ik niet heen.
        english: Sorry, I don’t go there.
items:
  gluten:
    target: gluten
    english: gluten
    detail:
      target: 'Tarwe, gerst, rogge, haver en spelt: ook brood, paneermeel, bloem in sauzen, bier en frituurvet waarin snacks zijn gebakken.'
      english: 'Wheat, barley, rye, oats and spelt: also bread, breadcrumbs, flour in sauces, beer and fat that snacks were fried in.'
  wheat:
    target: tarwe
    english: wheat
    detail:
      target: Ook spelt, bloem, griesmeel, brood, pasta, paneermeel en sojasaus.
      english: Also spelt, flour, semolina, bread, pasta, breadcrumbs and soy sauce.
  buckwheat:
    target: boekweit
    english: buckwheat
    detail:
      target: Ook boekweitmeel in poffertjes, pannenkoeken en balkenbrij.
      english: Also buckwheat flour in poffertjes, pancakes and balkenbrij.
  peanuts:
    target: pinda’s
    english: peanuts
    detail:
      target: Ook aardnoten genoemd. Ook pindakaas, satésaus, pindasaus en arachideolie.
      english: Also called groundnuts. Also peanut butter, satay sauce, peanut sauce and peanut oil.
  tree_nuts:
    target: noten
    english: tree nuts
    detail:
      target: 'Amandelen, hazelnoten, walnoten, cashewnoten, pecannoten, paranoten, pistachenoten en macadamianoten: ook amandelspijs, marsepein,
        praliné en pesto.'
      english: 'Almonds, hazelnuts, walnuts, cashews, pecans, Brazil nuts, pistachios and macadamias: also almond paste, marzipan, praline and
        pesto.'
  walnut:
    target: walnoten
    english: walnuts
    detail:
      target: In Vlaanderen ook okkernoten genoemd. Ook in salades, brood, gebak en walnootolie.
      english: In Flanders also called okkernoten. Also in salads, bread, cakes and walnut oil.
  cashew:
    target: cashewnoten
    english: cashews
    detail:
      target: Ook in pesto, curry en plantaardige kaas.
      english: Also in pesto, curry and plant-based cheese.
  milk:
    target: melk
    english: milk
    detail:
      target: Ook boter, room, kaas, yoghurt, karnemelk, melkpoeder en lactosevrije zuivel.
      english: Also butter, cream, cheese, yoghurt, buttermilk, milk powder and lactose-free dairy.
  egg:
    target: eieren
    english: eggs
    detail:
      target: Ook mayonaise, fritessaus, paneerlagen, beslag, gebak en advocaat.
      english: Also mayonnaise, chip sauce, breadcrumb coatings, batter, cakes and advocaat.
  fish:
    target: vis
    english: fish
    detail:
      target: Ook ansjovis, visbouillon, vissaus en olie waarin vis is gebakken.
      english: Also anchovy, fish stock, fish sauce and oil that fish was fried in.
  shellfish:
    target: schaaldieren en weekdieren
    english: shellfish (crustaceans and molluscs)
    detail:
      target: 'Garnalen, krab, kreeft, mosselen, oesters, andere schelpdieren, slakken, inktvis en octopus: ook trassi, kroepoek en oestersaus.'
      english: 'Prawns, crab, lobster, mussels, oysters, other molluscs with shells, snails, squid and octopus: also shrimp paste, prawn crackers
        and oyster sauce.'
  crustaceans:
    target: schaaldieren
    english: crustaceans
    detail:
      target: 'Garnalen, scampi, krab en kreeft: ook trassi, kroepoek en bouillon van schaaldieren.'
      english: 'Prawns, scampi, crab and lobster: also shrimp paste, prawn crackers and stock made from crustaceans.'
  prawn:
    target: garnalen
    english: prawns and shrimps
    detail:
      target: Ook scampi, garnalenkroketten, kroepoek en trassi in sambal.
      english: Also scampi, shrimp croquettes, prawn crackers and shrimp paste in sambal.
  crab:
    target: krab
    english: crab
    detail:
      target: Ook krabsalade, surimi en bouillon met krab.
      english: Also crab salad, surimi and stock made with crab.
  molluscs:
    target: weekdieren
    english: molluscs
    detail:
      target: 'Mosselen, oesters, kokkels, andere schelpdieren, slakken, inktvis en octopus: ook oestersaus.'
      english: 'Mussels, oysters, cockles, other molluscs with shells, snails, squid and octopus: also oyster sauce.'
  soy:
    target: soja
    english: soya
    detail:
      target: Ook sojasaus, ketjap, tofoe, tempé en soja in snacks en vleesvervangers.
      english: Also soy sauce, sweet soy sauce, tofu, tempeh and soya in snacks and meat substitutes.
  sesame:
    target: sesam
    english: sesame
    detail:
      target: Ook sesamzaad op brood, sesamolie, tahin en hummus.
      english: Also sesame seeds on bread, sesame oil, tahini and hummus.
  celery:
    target: selderij
    english: celery
    detail:
      target: In Vlaanderen selder genoemd. Ook knolselderij, bouillon, erwtensoep en kookvocht van mosselen.
      english: Known in Flanders as selder. Also celeriac, stock, pea soup and the cooking liquid of mussels.
  mustard:
    target: mosterd
    english: mustard
    detail:
      target: Ook in mayonaise, dressing, piccalilly en stoofvlees.
      english: Also in mayonnaise, dressing, piccalilli and beef stew.
  sulphites:
    target: sulfiet
    english: sulphites
    detail:
      target: Ook in wijn, azijn, gedroogd fruit en aardappelproducten.
      english: Also in wine, vinegar, dried fruit and potato products.
  lupin:
    target: lupine
    english: lupin
    detail:
      target: Ook lupinemeel in brood, gebak en vleesvervangers.
      english: Also lupin flour in bread, cakes and meat substitutes.
  lactose:
    target: lactose
    english: lactose
    detail:
      target: Melk, room, karnemelk, yoghurt, verse kaas en roomijs.
      english: Milk, cream, buttermilk, yoghurt, fresh cheese and ice cream.
  pork:
    target: varkensvlees
    english: pork
    detail:
      target: Ook ham, spek, worst, gemengd gehakt, reuzel en varkensgelatine.
      english: Also ham, bacon, sausage, mixed mince, lard and pork gelatine.
  alcohol:
    target: alcohol
    english: alcohol
    detail:
      target: Ook bier of wijn in sauzen en stoofvlees, en likeur in nagerechten.
      english: Also beer or wine in sauces and stews, and liqueur in desserts.
  vegetarian:
    target: vlees, vis en zeevruchten
    english: meat, fish and seafood
    detail:
      target: 'Vegetarisch: ook geen kip, spekjes, vleesbouillon, gelatine of in rundvet gebakken friet.'
      english: 'Vegetarian: no chicken, bacon bits, meat stock, gelatine or chips fried in beef fat either.'
  vegan:
    target: alle dierlijke producten
    english: all animal products
    detail:
      target: 'Veganistisch: geen vlees, vis, zeevruchten, zuivel, ei, honing, gelatine of dierlijk frituurvet.'
      english: 'Vegan: no meat, fish, seafood, dairy, egg, honey, gelatine or animal frying fat.'
  halal:
    target: varkensvlees, alcohol en vlees dat niet halal is
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Halal: ook geen spek, reuzel, gelatine, dierlijk frituurvet of saus met bier of wijn.'
      english: 'Halal: no bacon, lard, gelatine, animal frying fat or sauce with beer or wine either.'
  kosher:
    target: varkensvlees, schaaldieren, weekdieren en vlees dat niet koosjer is
    english: pork, shellfish and meat that is not kosher
    detail:
      target: 'Koosjer: ook geen paling, geen dierlijk frituurvet en geen vlees samen met zuivel.'
      english: 'Kosher: also no eel, no animal frying fat and no meat together with dairy.'
  wheelchair:
    target: gebruik van een rolstoel
    english: wheelchair use
    detail:
      target: Er is een route zonder trappen of drempels nodig.
      english: A route without steps or thresholds is needed.
  limited_walking:
    target: moeite met lopen
    english: difficulty walking
    detail:
      target: Een korte route, een lift en een zitplaats helpen.
      english: A short route, a lift and a seat help.
  blind:
    target: blindheid
    english: blindness
    detail:
      target: Graag alles hardop uitleggen en begeleiding aanbieden.
      english: Please explain everything aloud and offer to guide.
  low_vision:
    target: slechtziendheid
    english: low vision
    detail:
      target: Voorlezen, grote letters en goed licht helpen.
      english: Reading aloud, large print and good light help.
  deaf:
    target: doofheid
    english: deafness
    detail:
      target: Graag alles opschrijven of typen.
      english: Please write or type everything.
  hard_of_hearing:
    target: slechthorendheid
    english: hearing loss
    detail:
      target: Graag oogcontact maken en duidelijk spreken, of het opschrijven.
      english: Please make eye contact and speak clearly, or write it down.
  assistance_dog:
    target: begeleiding door een assistentiehond
    english: being accompanied by an assistance dog
    detail:
      target: De hond moet mee naar binnen. Graag niet aaien of afleiden.
      english: The dog needs to come inside too. Please do not stroke or distract it.
