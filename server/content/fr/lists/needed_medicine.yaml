label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
items:
  adrenaline_auto_injector:
    label: Adrenaline pen
    target: un stylo d’adrénaline
    pronunciation: an stee-loh dah-dray-nah-leen
    english: an adrenaline pen
  ace_inhibitors:
    label: ACE inhibitors
    target: des inhibiteurs de l’enzyme de conversion
    pronunciation: day zee-nee-bee-tuhr duh lahn-zeem duh kohn-vehr-syohn
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: de l’amlodipine
    pronunciation: duh lahm-loh-dee-peen
    english: amlodipine
  amoxicillin:
    label: Amoxicillin
    target: de l’amoxicilline
    pronunciation: duh lah-mok-see-see-leen
    english: amoxicillin
  antacids:
    label: Antacids
    target: des antiacides
    pronunciation: day zahn-tee-ah-seed
    english: antacids
  antibiotics:
    label: Antibiotics
    target: des antibiotiques
    pronunciation: day zahn-tee-byoh-teek
    english: antibiotics
  anticoagulants:
    label: Anticoagulants
    target: des anticoagulants
    pronunciation: day zahn-tee-koh-ah-gew-lahn
    english: anticoagulants
  antidepressants:
    label: Antidepressants
    target: des antidépresseurs
    pronunciation: day zahn-tee-day-preh-suhr
    english: antidepressants
  antihistamines:
    label: Antihistamines
    target: des antihistaminiques
    pronunciation: day zahn-tee-ees-tah-mee-neek
    english: antihistamines
  apixaban:
    label: Apixaban
    target: de l’apixaban
    pronunciation: duh lah-peek-sah-bahn
    english: apixaban
  aspirin:
    label: Aspirin
    target: de l’aspirine
    pronunciation: duh lahs-pee-reen
    english: aspirin
  beta_blockers:
    label: Beta blockers
    target: des bêtabloquants
    pronunciation: day beh-tah-bloh-kahn
    english: beta blockers
  cetirizine:
    label: Cetirizine
    target: de la cétirizine
    pronunciation: duh lah say-tee-ree-zeen
    english: cetirizine
  clopidogrel:
    label: Clopidogrel
    target: du clopidogrel
    pronunciation: dew kloh-pee-doh-grehl
    english: clopidogrel
  codeine:
    label: Codeine
    target: de la codéine
    pronunciation: duh lah koh-day-een
    english: codeine
  diclofenac:
    label: Diclofenac
    target: du diclofénac
    pronunciation: dew dee-kloh-fay-nahk
    english: diclofenac
  diuretics:
    label: Diuretics
    target: des diurétiques
    pronunciation: day dyew-ray-teek
    english: diuretics
  glucagon:
    label: Glucagon
    target: du glucagon
    pronunciation: dew glew-kah-gohn
    english: glucagon
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: de la trinitrine
    pronunciation: duh lah tree-nee-treen
    english: glyceryl trinitrate
  hydrocortisone:
    label: Hydrocortisone
    target: de l’hydrocortisone
    pronunciation: duh lee-droh-kor-tee-zon
    english: hydrocortisone
  ibuprofen:
    label: Ibuprofen
    target: de l’ibuprofène
    pronunciation: duh lee-bew-proh-fehn
    english: ibuprofen
  immunosuppressants:
    label: Immunosuppressants
    target: des immunosuppresseurs
    pronunciation: day zee-mew-noh-sew-preh-suhr
    english: immunosuppressants
  insulin:
    label: Insulin
    target: de l’insuline
    pronunciation: duh lan-sew-leen
    english: insulin
  lamotrigine:
    label: Lamotrigine
    target: de la lamotrigine
    pronunciation: duh lah lah-moh-tree-zheen
    english: lamotrigine
  laxatives:
    label: Laxatives
    target: des laxatifs
    pronunciation: day lahk-sah-teef
    english: laxatives
  levetiracetam:
    label: Levetiracetam
    target: du lévétiracétam
    pronunciation: dew lay-vay-tee-rah-say-tahm
    english: levetiracetam
  levothyroxine:
    label: Levothyroxine
    target: de la lévothyroxine
    pronunciation: duh lah lay-voh-tee-rok-seen
    english: levothyroxine
  lithium:
    label: Lithium
    target: du lithium
    pronunciation: dew lee-tyom
    english: lithium
  loperamide:
    label: Loperamide
    target: du lopéramide
    pronunciation: dew loh-pay-rah-meed
    english: loperamide
  loratadine:
    label: Loratadine
    target: de la loratadine
    pronunciation: duh lah loh-rah-tah-deen
    english: loratadine
  metamizole:
    label: Metamizole
    target: du métamizole
    pronunciation: dew may-tah-mee-zol
    english: metamizole
  metformin:
    label: Metformin
    target: de la metformine
    pronunciation: duh lah meht-for-meen
    english: metformin
  methylphenidate:
    label: Methylphenidate
    target: du méthylphénidate
    pronunciation: dew may-teel-fay-nee-daht
    english: methylphenidate
  morphine:
    label: Morphine
    target: de la morphine
    pronunciation: duh lah mor-feen
    english: morphine
  naproxen:
    label: Naproxen
    target: du naproxène
    pronunciation: dew nah-prok-sehn
    english: naproxen
  nsaids:
    label: NSAIDs
    target: des anti-inflammatoires non stéroïdiens
    pronunciation: day zahn-tee an-flah-mah-twahr nohn stay-roh-ee-dyan
    english: NSAIDs
  omeprazole:
    label: Omeprazole
    target: de l’oméprazole
    pronunciation: duh loh-may-prah-zol
    english: omeprazole
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: des sels de réhydratation orale
    pronunciation: day sehl duh ray-ee-drah-tah-syohn oh-rahl
    english: oral rehydration salts
  paracetamol:
    label: Paracetamol
    target: du paracétamol
    pronunciation: dew pah-rah-say-tah-mol
    english: paracetamol
  penicillin:
    label: Penicillin
    target: de la pénicilline
    pronunciation: duh lah pay-nee-see-leen
    english: penicillin
  prednisolone:
    label: Prednisolone
    target: de la prednisolone
    pronunciation: duh lah prehd-nee-zoh-lon
    english: prednisolone
  rivaroxaban:
    label: Rivaroxaban
    target: du rivaroxaban
    pronunciation: dew ree-vah-rok-sah-bahn
    english: rivaroxaban
  salbutamol:
    label: Salbutamol
    target: du salbutamol
    pronunciation: dew sahl-bew-tah-mol
    english: salbutamol
  semaglutide:
    label: Semaglutide
    target: du sémaglutide
    pronunciation: dew say-mah-glew-teed
    english: semaglutide
  sertraline:
    label: Sertraline
    target: de la sertraline
    pronunciation: duh lah sehr-trah-leen
    english: sertraline
  statins:
    label: Statins
    target: des statines
    pronunciation: day stah-teen
    english: statins
  steroid_inhaler:
    label: Steroid inhaler
    target: un corticoïde inhalé
    pronunciation: an kor-tee-koh-eed ee-nah-lay
    english: a steroid inhaler
  contraceptive_pill:
    label: The contraceptive pill
    target: la pilule contraceptive
    pronunciation: lah pee-lewl kohn-trah-sehp-teev
    english: the contraceptive pill
  tramadol:
    label: Tramadol
    target: du tramadol
    pronunciation: dew trah-mah-dol
    english: tramadol
  valproate:
    label: Valproate
    target: du valproate
    pronunciation: dew vahl-proh-aht
    english: valproate
  warfarin:
    label: Warfarin
    target: de la warfarine
    pronunciation: duh lah wahr-fah-reen
    english: warfarin
  cough_syrup:
    label: Cough syrup
    target: du sirop contre la toux
    pronunciation: dew see-roh kohntr lah too
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: du paracétamol pour enfants
    pronunciation: dew pah-rah-say-tah-mol poor ahn-fahn
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: de l’ibuprofène pour enfants
    pronunciation: duh lee-bew-proh-fehn poor ahn-fahn
    english: children’s ibuprofen
typed:
  target: 'ce médicament : {text}'
  pronunciation: suh may-dee-kah-mahn, {text}
  english: 'this medicine: {text}'
