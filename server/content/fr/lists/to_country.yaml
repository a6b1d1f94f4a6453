label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: au Royaume-Uni
    pronunciation: oh rwah-yohm-ew-nee
    english: to the United Kingdom
  england:
    label: England
    target: en Angleterre
    pronunciation: ahn nahn-gluh-tehr
    english: to England
  scotland:
    label: Scotland
    target: en Écosse
    pronunciation: ahn nay-kos
    english: to Scotland
  wales:
    label: Wales
    target: au pays de Galles
    pronunciation: oh pay-ee duh gahl
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: en Irlande du Nord
    pronunciation: ahn neer-lahnd dew nor
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: en Irlande
    pronunciation: ahn neer-lahnd
    english: to Ireland
  united_states:
    label: United States
    target: aux États-Unis
    pronunciation: oh zay-tah-zew-nee
    english: to the United States
  canada:
    label: Canada
    target: au Canada
    pronunciation: oh kah-nah-dah
    english: to Canada
  australia:
    label: Australia
    target: en Australie
    pronunciation: ahn nohs-trah-lee
    english: to Australia
  new_zealand:
    label: New Zealand
    target: en Nouvelle-Zélande
    pronunciation: ahn noo-vehl zay-lahnd
    english: to New Zealand
  south_africa:
    label: South Africa
    target: en Afrique du Sud
    pronunciation: ahn nah-freek dew sewd
    english: to South Africa
  india:
    label: India
    target: en Inde
    pronunciation: ahn nand
    english: to India
  pakistan:
    label: Pakistan
    target: au Pakistan
    pronunciation: oh pah-kees-tahn
    english: to Pakistan
  nigeria:
    label: Nigeria
    target: au Nigeria
    pronunciation: oh nee-zhay-ryah
    english: to Nigeria
  kenya:
    label: Kenya
    target: au Kenya
    pronunciation: oh kay-nyah
    english: to Kenya
  singapore:
    label: Singapore
    target: à Singapour
    pronunciation: ah san-gah-poor
    english: to Singapore
  malaysia:
    label: Malaysia
    target: en Malaisie
    pronunciation: ahn mah-leh-zee
    english: to Malaysia
  philippines:
    label: Philippines
    target: aux Philippines
    pronunciation: oh fee-lee-peen
    english: to the Philippines
  china:
    label: China
    target: en Chine
    pronunciation: ahn sheen
    english: to China
  japan:
    label: Japan
    target: au Japon
    pronunciation: oh zhah-pohn
    english: to Japan
  south_korea:
    label: South Korea
    target: en Corée du Sud
    pronunciation: ahn koh-ray dew sewd
    english: to South Korea
  germany:
    label: Germany
    target: en Allemagne
    pronunciation: ahn nahl-mahny
    english: to Germany
  austria:
    label: Austria
    target: en Autriche
    pronunciation: ahn noh-treesh
    english: to Austria
  netherlands:
    label: Netherlands
    target: aux Pays-Bas
    pronunciation: oh pay-ee-bah
    english: to the Netherlands
  spain:
    label: Spain
    target: en Espagne
    pronunciation: ahn nehs-pahny
    english: to Spain
  portugal:
    label: Portugal
    target: au Portugal
    pronunciation: oh por-tew-gahl
    english: to Portugal
  italy:
    label: Italy
    target: en Italie
    pronunciation: ahn nee-tah-lee
    english: to Italy
  greece:
    label: Greece
    target: en Grèce
    pronunciation: ahn grehs
    english: to Greece
  poland:
    label: Poland
    target: en Pologne
    pronunciation: ahn poh-lony
    english: to Poland
  sweden:
    label: Sweden
    target: en Suède
    pronunciation: ahn sew-ehd
    english: to Sweden
  norway:
    label: Norway
    target: en Norvège
    pronunciation: ahn nor-vehzh
    english: to Norway
  denmark:
    label: Denmark
    target: au Danemark
    pronunciation: oh dahnn-mahrk
    english: to Denmark
  finland:
    label: Finland
    target: en Finlande
    pronunciation: ahn fan-lahnd
    english: to Finland
  ukraine:
    label: Ukraine
    target: en Ukraine
    pronunciation: ahn new-krehn
    english: to Ukraine
  turkey:
    label: Turkey
    target: en Turquie
    pronunciation: ahn tewr-kee
    english: to Turkey
  israel:
    label: Israel
    target: en Israël
    pronunciation: ahn nees-rah-ehl
    english: to Israel
  brazil:
    label: Brazil
    target: au Brésil
    pronunciation: oh bray-zeel
    english: to Brazil
  mexico:
    label: Mexico
    target: au Mexique
    pronunciation: oh mehk-seek
    english: to Mexico
