label: Country
picker: choice
default: united_kingdom
typed:
  target: 'da questo paese: {text}'
  english: 'from this country: {text}'
items:
  united_kingdom:
    label: United Kingdom
    target: dal Regno Unito
    english: from the United Kingdom
  england:
    label: England
    target: dall’Inghilterra
    english: from England
  scotland:
    label: Scotland
    target: dalla Scozia
    english: from Scotland
  wales:
    label: Wales
    target: dal Galles
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: dall’Irlanda del Nord
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: dall’Irlanda
    english: from Ireland
  united_states:
    label: United States
    target: dagli Stati Uniti
    english: from the United States
  canada:
    label: Canada
    target: dal Canada
    english: from Canada
  australia:
    label: Australia
    target: dall’Australia
    english: from Australia
  new_zealand:
    label: New Zealand
    target: dalla Nuova Zelanda
    english: from New Zealand
  south_africa:
    label: South Africa
    target: dal Sudafrica
    english: from South Africa
  india:
    label: India
    target: dall’India
    english: from India
  pakistan:
    label: Pakistan
    target: dal Pakistan
    english: from Pakistan
  singapore:
    label: Singapore
    target: da Singapore
    english: from Singapore
  philippines:
    label: Philippines
    target: dalle Filippine
    english: from the Philippines
  nigeria:
    label: Nigeria
    target: dalla Nigeria
    english: from Nigeria
  malta:
    label: Malta
    target: da Malta
    english: from Malta
  france:
    label: France
    target: dalla Francia
    english: from France
  germany:
    label: Germany
    target: dalla Germania
    english: from Germany
  spain:
    label: Spain
    target: dalla Spagna
    english: from Spain
  portugal:
    label: Portugal
    target: dal Portogallo
    english: from Portugal
  netherlands:
    label: Netherlands
    target: dai Paesi Bassi
    english: from the Netherlands
  belgium:
    label: Belgium
    target: dal Belgio
    english: from Belgium
  austria:
    label: Austria
    target: dall’Austria
    english: from Austria
  sweden:
    label: Sweden
    target: dalla Svezia
    english: from Sweden
  norway:
    label: Norway
    target: dalla Norvegia
    english: from Norway
  denmark:
    label: Denmark
    target: dalla Danimarca
    english: from Denmark
  finland:
    label: Finland
    target: dalla Finlandia
    english: from Finland
  poland:
    label: Poland
    target: dalla Polonia
    english: from Poland
  greece:
    label: Greece
    target: dalla Grecia
    english: from Greece
  turkey:
    label: Turkey
    target: dalla Turchia
    english: from Turkey
  israel:
    label: Israel
    target: da Israele
    english: from Israel
  china:
    label: China
    target: dalla Cina
    english: from China
  japan:
    label: Japan
    target: dal Giappone
    english: from Japan
  south_korea:
    label: South Korea
    target: dalla Corea del Sud
    english: from South Korea
  brazil:
    label: Brazil
    target: dal Brasile
    english: from Brazil
  mexico:
    label: Mexico
    target: dal Messico
    english: from Mexico
