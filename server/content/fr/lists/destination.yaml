label: Destination
picker: choice
default: paris
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  paris:
    label: Paris
    target: Paris
    pronunciation: pah-ree
    english: Paris
  aix_en_provence:
    label: Aix-en-Provence
    target: Aix-en-Provence
    pronunciation: ehk-sahn-proh-vahns
    english: Aix-en-Provence
  amiens:
    label: Amiens
    target: Amiens
    pronunciation: ah-myan
    english: Amiens
  amsterdam:
    label: Amsterdam
    target: Amsterdam
    pronunciation: ahm-stehr-dahm
    english: Amsterdam
  angers:
    label: Angers
    target: Angers
    pronunciation: ahn-zhay
    english: Angers
  annecy:
    label: Annecy
    target: Annecy
    pronunciation: ahnn-see
    english: Annecy
  antibes:
    label: Antibes
    target: Antibes
    pronunciation: ahn-teeb
    english: Antibes
  antwerp:
    label: Antwerp
    target: Anvers
    pronunciation: ahn-vehrs
    english: Antwerp
  arles:
    label: Arles
    target: Arles
    pronunciation: ahrl
    english: Arles
  avignon:
    label: Avignon
    target: Avignon
    pronunciation: ah-vee-nyohn
    english: Avignon
  basel:
    label: Basel
    target: Bâle
    pronunciation: bahl
    english: Basel
  bayeux:
    label: Bayeux
    target: Bayeux
    pronunciation: bah-yuh
    english: Bayeux
  beaune:
    label: Beaune
    target: Beaune
    pronunciation: bohnn
    english: Beaune
  bern:
    label: Bern
    target: Berne
    pronunciation: behrn
    english: Bern
  biarritz:
    label: Biarritz
    target: Biarritz
    pronunciation: byah-reets
    english: Biarritz
  bordeaux:
    label: Bordeaux
    target: Bordeaux
    pronunciation: bor-doh
    english: Bordeaux
  bruges:
    label: Bruges
    target: Bruges
    pronunciation: brewzh
    english: Bruges
  brussels:
    label: Brussels
    target: Bruxelles
    pronunciation: brew-sehl
    english: Brussels
  caen:
    label: Caen
    target: Caen
    pronunciation: kahn
    english: Caen
  calais:
    label: Calais
    target: Calais
    pronunciation: kah-leh
    english: Calais
  cannes:
    label: Cannes
    target: Cannes
    pronunciation: kahnn
    english: Cannes
  carcassonne:
    label: Carcassonne
    target: Carcassonne
    pronunciation: kahr-kah-son
    english: Carcassonne
  chamonix:
    label: Chamonix
    target: Chamonix
    pronunciation: shah-moh-nee
    english: Chamonix
  chartres:
    label: Chartres
    target: Chartres
    pronunciation: shahrtr
    english: Chartres
  colmar:
    label: Colmar
    target: Colmar
    pronunciation: kol-mahr
    english: Colmar
  dijon:
    label: Dijon
    target: Dijon
    pronunciation: dee-zhohn
    english: Dijon
  ghent:
    label: Ghent
    target: Gand
    pronunciation: gahn
    english: Ghent
  geneva:
    label: Geneva
    target: Genève
    pronunciation: zhuh-nehv
    english: Geneva
  grenoble:
    label: Grenoble
    target: Grenoble
    pronunciation: gruh-nobl
    english: Grenoble
  la_rochelle:
    label: La Rochelle
    target: La Rochelle
    pronunciation: lah roh-shehl
    english: La Rochelle
  lausanne:
    label: Lausanne
    target: Lausanne
    pronunciation: loh-zahnn
    english: Lausanne
  liege:
    label: Liège
    target: Liège
    pronunciation: lyehzh
    english: Liège
  lille:
    label: Lille
    target: Lille
    pronunciation: leel
    english: Lille
  london:
    label: London
    target: Londres
    pronunciation: lohndr
    english: London
  luxembourg:
    label: Luxembourg
    target: Luxembourg
    pronunciation: lewk-sahn-boor
    english: Luxembourg
  lyon:
    label: Lyon
    target: Lyon
    pronunciation: lyohn
    english: Lyon
  marseille:
    label: Marseille
    target: Marseille
    pronunciation: mahr-sehy
    english: Marseille
  menton:
    label: Menton
    target: Menton
    pronunciation: mahn-tohn
    english: Menton
  monaco:
    label: Monaco
    target: Monaco
    pronunciation: moh-nah-koh
    english: Monaco
  montpellier:
    label: Montpellier
    target: Montpellier
    pronunciation: mohn-puh-lyay
    english: Montpellier
  montreux:
    label: Montreux
    target: Montreux
    pronunciation: mohn-truh
    english: Montreux
  namur:
    label: Namur
    target: Namur
    pronunciation: nah-mewr
    english: Namur
  nancy:
    label: Nancy
    target: Nancy
    pronunciation: nahn-see
    english: Nancy
  nantes:
    label: Nantes
    target: Nantes
    pronunciation: nahnt
    english: Nantes
  nice:
    label: Nice
    target: Nice
    pronunciation: nees
    english: Nice
  nimes:
    label: Nîmes
    target: Nîmes
    pronunciation: neem
    english: Nîmes
  reims:
    label: Reims
    target: Reims
    pronunciation: rans
    english: Reims
  rennes:
    label: Rennes
    target: Rennes
    pronunciation: rehn
    english: Rennes
  rouen:
    label: Rouen
    target: Rouen
    pronunciation: roo-ahn
    english: Rouen
  saint_malo:
    label: Saint-Malo
    target: Saint-Malo
    pronunciation: san mah-loh
    english: Saint-Malo
  strasbourg:
    label: Strasbourg
    target: Strasbourg
    pronunciation: strahz-boor
    english: Strasbourg
  toulouse:
    label: Toulouse
    target: Toulouse
    pronunciation: too-looz
    english: Toulouse
  tours:
    label: Tours
    target: Tours
    pronunciation: toor
    english: Tours
  versailles:
    label: Versailles
    target: Versailles
    pronunciation: vehr-sahy
    english: Versailles
  zurich:
    label: Zurich
    target: Zurich
    pronunciation: zew-reek
    english: Zurich
  airport:
    label: Airport
    target: l’aéroport
    pronunciation: lah-ay-roh-por
    english: the airport
  this_town:
    label: This town
    target: cette ville
    pronunciation: seht veel
    english: this town
