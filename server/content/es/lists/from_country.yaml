label: Country
picker: choice
default: united_kingdom
typed:
  target: de {text}
  english: from {text}
items:
  united_kingdom:
    label: United Kingdom
    target: del Reino Unido
    english: from the United Kingdom
  england:
    label: England
    target: de Inglaterra
    english: from England
  scotland:
    label: Scotland
    target: de Escocia
    english: from Scotland
  wales:
    label: Wales
    target: de Gales
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: de Irlanda del Norte
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: de Irlanda
    english: from Ireland
  united_states:
    label: United States
    target: de Estados Unidos
    english: from the United States
  canada:
    label: Canada
    target: de Canadá
    english: from Canada
  australia:
    label: Australia
    target: de Australia
    english: from Australia
  new_zealand:
    label: New Zealand
    target: de Nueva Zelanda
    english: from New Zealand
  south_africa:
    label: South Africa
    target: de Sudáfrica
    english: from South Africa
  india:
    label: India
    target: de la India
    english: from India
  pakistan:
    label: Pakistan
    target: de Pakistán
    english: from Pakistan
  singapore:
    label: Singapore
    target: de Singapur
    english: from Singapore
  malaysia:
    label: Malaysia
    target: de Malasia
    english: from Malaysia
  philippines:
    label: Philippines
    target: de Filipinas
    english: from the Philippines
  china:
    label: China
    target: de China
    english: from China
  japan:
    label: Japan
    target: de Japón
    english: from Japan
  south_korea:
    label: South Korea
    target: de Corea del Sur
    english: from South Korea
  nigeria:
    label: Nigeria
    target: de Nigeria
    english: from Nigeria
  kenya:
    label: Kenya
    target: de Kenia
    english: from Kenya
  israel:
    label: Israel
    target: de Israel
    english: from Israel
  turkey:
    label: Turkey
    target: de Turquía
    english: from Turkey
  brazil:
    label: Brazil
    target: de Brasil
    english: from Brazil
  germany:
    label: Germany
    target: de Alemania
    english: from Germany
  france:
    label: France
    target: de Francia
    english: from France
  italy:
    label: Italy
    target: de Italia
    english: from Italy
  portugal:
    label: Portugal
    target: de Portugal
    english: from Portugal
  netherlands:
    label: Netherlands
    target: de los Países Bajos
    english: from the Netherlands
  belgium:
    label: Belgium
    target: de Bélgica
    english: from Belgium
  switzerland:
    label: Switzerland
    target: de Suiza
    english: from Switzerland
  austria:
    label: Austria
    target: de Austria
    english: from Austria
  sweden:
    label: Sweden
    target: de Suecia
    english: from Sweden
  norway:
    label: Norway
    target: de Noruega
    english: from Norway
  denmark:
    label: Denmark
    target: de Dinamarca
    english: from Denmark
  finland:
    label: Finland
    target: de Finlandia
    english: from Finland
  poland:
    label: Poland
    target: de Polonia
    english: from Poland
  greece:
    label: Greece
    target: de Grecia
    english: from Greece
  ukraine:
    label: Ukraine
    target: de Ucrania
    english: from Ukraine
