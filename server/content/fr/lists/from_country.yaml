label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: du Royaume-Uni
    pronunciation: dew rwah-yohm-ew-nee
    english: from the United Kingdom
  england:
    label: England
    target: d’Angleterre
    pronunciation: dahn-gluh-tehr
    english: from England
  scotland:
    label: Scotland
    target: d’Écosse
    pronunciation: day-kos
    english: from Scotland
  wales:
    label: Wales
    target: du pays de Galles
    pronunciation: dew pay-ee duh gahl
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: d’Irlande du Nord
    pronunciation: deer-lahnd dew nor
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: d’Irlande
    pronunciation: deer-lahnd
    english: from Ireland
  united_states:
    label: United States
    target: des États-Unis
    pronunciation: day zay-tah-zew-nee
    english: from the United States
  canada:
    label: Canada
    target: du Canada
    pronunciation: dew kah-nah-dah
    english: from Canada
  australia:
    label: Australia
    target: d’Australie
    pronunciation: dohs-trah-lee
    english: from Australia
  new_zealand:
    label: New Zealand
    target: de Nouvelle-Zélande
    pronunciation: duh noo-vehl zay-lahnd
    english: from New Zealand
  south_africa:
    label: South Africa
    target: d’Afrique du Sud
    pronunciation: dah-freek dew sewd
    english: from South Africa
  india:
    label: India
    target: d’Inde
    pronunciation: dand
    english: from India
  pakistan:
    label: Pakistan
    target: du Pakistan
    pronunciation: dew pah-kees-tahn
    english: from Pakistan
  nigeria:
    label: Nigeria
    target: du Nigeria
    pronunciation: dew nee-zhay-ryah
    english: from Nigeria
  kenya:
    label: Kenya
    target: du Kenya
    pronunciation: dew kay-nyah
    english: from Kenya
  singapore:
    label: Singapore
    target: de Singapour
    pronunciation: duh san-gah-poor
    english: from Singapore
  malaysia:
    label: Malaysia
    target: de Malaisie
    pronunciation: duh mah-leh-zee
    english: from Malaysia
  philippines:
    label: Philippines
    target: des Philippines
    pronunciation: day fee-lee-peen
    english: from the Philippines
  china:
    label: China
    target: de Chine
    pronunciation: duh sheen
    english: from China
  japan:
    label: Japan
    target: du Japon
    pronunciation: dew zhah-pohn
    english: from Japan
  south_korea:
    label: South Korea
    target: de Corée du Sud
    pronunciation: duh koh-ray dew sewd
    english: from South Korea
  germany:
    label: Germany
    target: d’Allemagne
    pronunciation: dahl-mahny
    english: from Germany
  austria:
    label: Austria
    target: d’Autriche
    pronunciation: doh-treesh
    english: from Austria
  netherlands:
    label: Netherlands
    target: des Pays-Bas
    pronunciation: day pay-ee-bah
    english: from the Netherlands
  spain:
    label: Spain
    target: d’Espagne
    pronunciation: dehs-pahny
    english: from Spain
  portugal:
    label: Portugal
    target: du Portugal
    pronunciation: dew por-tew-gahl
    english: from Portugal
  italy:
    label: Italy
    target: d’Italie
    pronunciation: dee-tah-lee
    english: from Italy
  greece:
    label: Greece
    target: de Grèce
    pronunciation: duh grehs
    english: from Greece
  poland:
    label: Poland
    target: de Pologne
    pronunciation: duh poh-lony
    english: from Poland
  sweden:
    label: Sweden
    target: de Suède
    pronunciation: duh sew-ehd
    english: from Sweden
  norway:
    label: Norway
    target: de Norvège
    pronunciation: duh nor-vehzh
    english: from Norway
  denmark:
    label: Denmark
    target: du Danemark
    pronunciation: dew dahnn-mahrk
    english: from Denmark
  finland:
    label: Finland
    target: de Finlande
    pronunciation: duh fan-lahnd
    english: from Finland
  ukraine:
    label: Ukraine
    target: d’Ukraine
    pronunciation: dew-krehn
    english: from Ukraine
  turkey:
    label: Turkey
    target: de Turquie
    pronunciation: duh tewr-kee
    english: from Turkey
  israel:
    label: Israel
    target: d’Israël
    pronunciation: dees-rah-ehl
    english: from Israel
  brazil:
    label: Brazil
    target: du Brésil
    pronunciation: dew bray-zeel
    english: from Brazil
  mexico:
    label: Mexico
    target: du Mexique
    pronunciation: dew mehk-seek
    english: from Mexico
