label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: 'à ce médicament : {text}'
  pronunciation: ah suh may-dee-kah-mahn, {text}
  english: 'this medicine: {text}'
items:
  ace_inhibitors:
    target: aux inhibiteurs de l’enzyme de conversion
    pronunciation: oh zee-nee-bee-tuhr duh lahn-zeem duh kohn-vehr-syohn
    english: ACE inhibitors
  adrenaline_auto_injector:
    target: aux stylos d’adrénaline
    pronunciation: oh stee-loh dah-dray-nah-leen
    english: adrenaline auto-injectors
  amlodipine:
    target: à l’amlodipine
    pronunciation: ah lahm-loh-dee-peen
    english: amlodipine
  amoxicillin:
    target: à l’amoxicilline
    pronunciation: ah lah-mok-see-see-leen
    english: amoxicillin
  antacids:
    target: aux antiacides
    pronunciation: oh zahn-tee-ah-seed
    english: antacids
  antibiotics:
    target: aux antibiotiques
    pronunciation: oh zahn-tee-byoh-teek
    english: antibiotics
  anticoagulants:
    target: aux anticoagulants
    pronunciation: oh zahn-tee-koh-ah-gew-lahn
    english: anticoagulants
  antidepressants:
    target: aux antidépresseurs
    pronunciation: oh zahn-tee-day-preh-suhr
    english: antidepressants
  antihistamines:
    target: aux antihistaminiques
    pronunciation: oh zahn-tee-ees-tah-mee-neek
    english: antihistamines
  apixaban:
    target: à l’apixaban
    pronunciation: ah lah-peek-sah-bahn
    english: apixaban
  aspirin:
    target: à l’aspirine
    pronunciation: ah lahs-pee-reen
    english: aspirin
  beta_blockers:
    target: aux bêtabloquants
    pronunciation: oh beh-tah-bloh-kahn
    english: beta blockers
  cephalosporins:
    target: aux céphalosporines
    pronunciation: oh say-fah-los-poh-reen
    english: cephalosporins
  cetirizine:
    target: à la cétirizine
    pronunciation: ah lah say-tee-ree-zeen
    english: cetirizine
  clopidogrel:
    target: au clopidogrel
    pronunciation: oh kloh-pee-doh-grehl
    english: clopidogrel
  codeine:
    target: à la codéine
    pronunciation: ah lah koh-day-een
    english: codeine
  diclofenac:
    target: au diclofénac
    pronunciation: oh dee-kloh-fay-nahk
    english: diclofenac
  diuretics:
    target: aux diurétiques
    pronunciation: oh dyew-ray-teek
    english: diuretics
  general_anaesthetics:
    target: aux anesthésiques généraux
    pronunciation: oh zah-nehs-tay-zeek zhay-nay-roh
    english: general anaesthetics
  glucagon:
    target: au glucagon
    pronunciation: oh glew-kah-gohn
    english: glucagon
  glyceryl_trinitrate:
    target: à la trinitrine
    pronunciation: ah lah tree-nee-treen
    english: glyceryl trinitrate
  hydrocortisone:
    target: à l’hydrocortisone
    pronunciation: ah lee-droh-kor-tee-zon
    english: hydrocortisone
  ibuprofen:
    target: à l’ibuprofène
    pronunciation: ah lee-bew-proh-fehn
    english: ibuprofen
  immunosuppressants:
    target: aux immunosuppresseurs
    pronunciation: oh zee-mew-noh-sew-preh-suhr
    english: immunosuppressants
  insulin:
    target: à l’insuline
    pronunciation: ah lan-sew-leen
    english: insulin
  iodinated_contrast:
    target: aux produits de contraste iodés
    pronunciation: oh proh-dwee duh kohn-trahst yoh-day
    english: iodinated contrast
  lamotrigine:
    target: à la lamotrigine
    pronunciation: ah lah lah-moh-tree-zheen
    english: lamotrigine
  latex:
    target: au latex
    pronunciation: oh lah-tehks
    english: latex
  laxatives:
    target: aux laxatifs
    pronunciation: oh lahk-sah-teef
    english: laxatives
  levetiracetam:
    target: au lévétiracétam
    pronunciation: oh lay-vay-tee-rah-say-tahm
    english: levetiracetam
  levothyroxine:
    target: à la lévothyroxine
    pronunciation: ah lah lay-voh-tee-rok-seen
    english: levothyroxine
  lithium:
    target: au lithium
    pronunciation: oh lee-tyom
    english: lithium
  local_anaesthetics:
    target: aux anesthésiques locaux
    pronunciation: oh zah-nehs-tay-zeek loh-koh
    english: local anaesthetics
  loperamide:
    target: au lopéramide
    pronunciation: oh loh-pay-rah-meed
    english: loperamide
  loratadine:
    target: à la loratadine
    pronunciation: ah lah loh-rah-tah-deen
    english: loratadine
  metamizole:
    target: au métamizole
    pronunciation: oh may-tah-mee-zol
    english: metamizole
  metformin:
    target: à la metformine
    pronunciation: ah lah meht-for-meen
    english: metformin
  methylphenidate:
    target: au méthylphénidate
    pronunciation: oh may-teel-fay-nee-daht
    english: methylphenidate
  morphine:
    target: à la morphine
    pronunciation: ah lah mor-feen
    english: morphine
  naproxen:
    target: au naproxène
    pronunciation: oh nah-prok-sehn
    english: naproxen
  nsaids:
    target: aux anti-inflammatoires non stéroïdiens
    pronunciation: oh zahn-tee an-flah-mah-twahr nohn stay-roh-ee-dyan
    english: NSAIDs
  omeprazole:
    target: à l’oméprazole
    pronunciation: ah loh-may-prah-zol
    english: omeprazole
  opioids:
    target: aux opioïdes
    pronunciation: oh zoh-pyoh-eed
    english: opioids
  oral_rehydration_salts:
    target: aux sels de réhydratation orale
    pronunciation: oh sehl duh ray-ee-drah-tah-syohn oh-rahl
    english: oral rehydration salts
  paracetamol:
    target: au paracétamol
    pronunciation: oh pah-rah-say-tah-mol
    english: paracetamol
  penicillin:
    target: à la pénicilline
    pronunciation: ah lah pay-nee-see-leen
    english: penicillin
  prednisolone:
    target: à la prednisolone
    pronunciation: ah lah prehd-nee-zoh-lon
    english: prednisolone
  rivaroxaban:
    target: au rivaroxaban
    pronunciation: oh ree-vah-rok-sah-bahn
    english: rivaroxaban
  salbutamol:
    target: au salbutamol
    pronunciation: oh sahl-bew-tah-mol
    english: salbutamol
  semaglutide:
    target: au sémaglutide
    pronunciation: oh say-mah-glew-teed
    english: semaglutide
  sertraline:
    target: à la sertraline
    pronunciation: ah lah sehr-trah-leen
    english: sertraline
  statins:
    target: aux statines
    pronunciation: oh stah-teen
    english: statins
  steroid_inhaler:
    target: aux corticoïdes inhalés
    pronunciation: oh kor-tee-koh-eed ee-nah-lay
    english: steroid inhalers
  sulfonamides:
    target: aux sulfamides
    pronunciation: oh sewl-fah-meed
    english: sulfonamides
  contraceptive_pill:
    target: à la pilule contraceptive
    pronunciation: ah lah pee-lewl kohn-trah-sehp-teev
    english: the contraceptive pill
  tramadol:
    target: au tramadol
    pronunciation: oh trah-mah-dol
    english: tramadol
  valproate:
    target: au valproate
    pronunciation: oh vahl-proh-aht
    english: valproate
  warfarin:
    target: à la warfarine
    pronunciation: ah lah wahr-fah-reen
    english: warfarin
  cough_syrup:
    target: au sirop contre la toux
    pronunciation: oh see-roh kohntr lah too
    english: cough syrup
