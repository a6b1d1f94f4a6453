label: Country
picker: choice
default: united_kingdom
typed:
  target: 'in questo paese: {text}'
  english: 'to this country: {text}'
items:
  united_kingdom:
    label: United Kingdom
    target: nel Regno Unito
    english: to the United Kingdom
  england:
    label: England
    target: in Inghilterra
    english: to England
  scotland:
    label: Scotland
    target: in Scozia
    english: to Scotland
  wales:
    label: Wales
    target: in Galles
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: in Irlanda del Nord
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: in Irlanda
    english: to Ireland
  united_states:
    label: United States
    target: negli Stati Uniti
    english: to the United States
  canada:
    label: Canada
    target: in Canada
    english: to Canada
  australia:
    label: Australia
    target: in Australia
    english: to Australia
  new_zealand:
    label: New Zealand
    target: in Nuova Zelanda
    english: to New Zealand
  south_africa:
    label: South Africa
    target: in Sudafrica
    english: to South Africa
  india:
    label: India
    target: in India
    english: to India
  pakistan:
    label: Pakistan
    target: in Pakistan
    english: to Pakistan
  singapore:
    label: Singapore
    target: a Singapore
    english: to Singapore
  philippines:
    label: Philippines
    target: nelle Filippine
    english: to the Philippines
  nigeria:
    label: Nigeria
    target: in Nigeria
    english: to Nigeria
  malta:
    label: Malta
    target: a Malta
    english: to Malta
  france:
    label: France
    target: in Francia
    english: to France
  germany:
    label: Germany
    target: in Germania
    english: to Germany
  spain:
    label: Spain
    target: in Spagna
    english: to Spain
  portugal:
    label: Portugal
    target: in Portogallo
    english: to Portugal
  netherlands:
    label: Netherlands
    target: nei Paesi Bassi
    english: to the Netherlands
  belgium:
    label: Belgium
    target: in Belgio
    english: to Belgium
  austria:
    label: Austria
    target: in Austria
    english: to Austria
  sweden:
    label: Sweden
    target: in Svezia
    english: to Sweden
  norway:
    label: Norway
    target: in Norvegia
    english: to Norway
  denmark:
    label: Denmark
    target: in Danimarca
    english: to Denmark
  finland:
    label: Finland
    target: in Finlandia
    english: to Finland
  poland:
    label: Poland
    target: in Polonia
    english: to Poland
  greece:
    label: Greece
    target: in Grecia
    english: to Greece
  turkey:
    label: Turkey
    target: in Turchia
    english: to Turkey
  israel:
    label: Israel
    target: in Israele
    english: to Israel
  china:
    label: China
    target: in Cina
    english: to China
  japan:
    label: Japan
    target: in Giappone
    english: to Japan
  south_korea:
    label: South Korea
    target: in Corea del Sud
    english: to South Korea
  brazil:
    label: Brazil
    target: in Brasile
    english: to Brazil
  mexico:
    label: Mexico
    target: in Messico
    english: to Mexico
