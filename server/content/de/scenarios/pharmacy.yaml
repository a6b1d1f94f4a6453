note: >-
  Medicines, even painkillers, come from an Apotheke and are kept behind the counter; German drugstores sell mainly toiletries. Wait at a discreet distance, greet the pharmacist and describe your symptoms. Out of hours, a notice on the door names the nearest pharmacy on duty, the Notdienst.
sections:
  At the counter:
    help:
      speakerRole: staff
      target: Wie kann ich Ihnen helfen?
      english: How can I help you?
      responses:
        - target: Ich brauche etwas gegen Schmerzen.
          meaning: I need something for pain.
        - target: Ich möchte ein Rezept einlösen.
          meaning: I’d like to have a prescription filled.
    who:
      speakerRole: staff
      target: Ist das für Sie selbst?
      english: Is it for you?
      responses:
        - target: Ja, für mich.
          meaning: Yes, for me.
        - target: Nein, für mein Kind.
          meaning: No, for my child.
    since:
      speakerRole: staff
      target: Seit wann haben Sie die Beschwerden?
      english: How long have you had the symptoms?
      responses:
        - target: Seit gestern.
          meaning: Since yesterday.
        - target: Schon seit einer Woche.
          meaning: For a week now.
    other:
      speakerRole: staff
      target: Nehmen Sie noch andere Medikamente?
      english: Are you taking any other medicines?
      responses:
        - target: Ja, hier ist die Liste.
          meaning: Yes, here’s the list.
        - target: Nein, gar keine.
          meaning: No, none at all.
    private:
      target: Können wir das diskret besprechen?
      english: Can we discuss this privately?
      responses:
        - target: Kommen Sie mit nach hinten.
          meaning: Come through to the back.
        - target: Gehen wir ein Stück zur Seite.
          meaning: Let’s step to one side.
  Symptoms:
    headache:
      target: Haben Sie etwas gegen Kopfschmerzen?
      english: Do you have something for a headache?
      responses:
        - target: Ibuprofen oder Paracetamol?
          meaning: Ibuprofen or paracetamol?
        - target: Haben Sie das öfter?
          meaning: Do you get them often?
    cold:
      target: Ich bin stark erkältet.
      english: I have a bad cold.
      responses:
        - target: Haben Sie auch Fieber?
          meaning: Do you have a temperature too?
        - target: Was stört Sie am meisten?
          meaning: What’s bothering you most?
    cough:
      target: Ich brauche etwas gegen Husten.
      english: I need something for a cough.
      responses:
        - target: Trocken oder mit Schleim?
          meaning: Dry or chesty?
        - target: Lieber Saft oder Tabletten?
          meaning: Would you prefer syrup or tablets?
    throat:
      target: Mir tut der Hals weh.
      english: I have a sore throat.
      responses:
        - target: Diese Tabletten sind zum Lutschen.
          meaning: These are lozenges to suck.
        - target: Können Sie normal schlucken?
          meaning: Can you swallow normally?
    nose:
      target: Ein Nasenspray, bitte.
      english: A nasal spray, please.
      responses:
        - target: Nicht länger als eine Woche nehmen.
          meaning: Don’t use it for more than a week.
        - target: Für Erwachsene?
          meaning: For adults?
    fever:
      target: Mein Kind hat Fieber.
      english: My child has a temperature.
      responses:
        - target: Wie alt und wie schwer ist es?
          meaning: How old is your child, and what weight?
        - target: Mit einem Baby bitte gleich zum Arzt.
          meaning: With a baby, please see a doctor at once.
    diarrhoea:
      target: Ich habe Durchfall.
      english: I have diarrhoea.
      responses:
        - target: Trinken Sie viel, am besten mit diesem Pulver.
          meaning: Drink plenty, ideally with this powder.
        - target: Bei Blut oder Fieber bitte zum Arzt.
          meaning: See a doctor if there’s blood or fever.
    nausea:
      target: Mir wird beim Fahren übel.
      english: I get travel-sick.
      responses:
        - target: Nehmen Sie das vor der Fahrt.
          meaning: Take this before the journey.
        - target: Fahren Sie selbst? Das macht müde.
          meaning: Are you driving? This makes you drowsy.
    heartburn:
      target: Was hilft gegen Sodbrennen?
      english: What helps with heartburn?
      responses:
        - target: Dieses Gel, nach dem Essen.
          meaning: This gel, after meals.
        - target: Haben Sie auch Schmerzen in der Brust?
          meaning: Do you have chest pain too?
    hay-fever:
      target: Ich habe Heuschnupfen.
      english: I have hay fever.
      responses:
        - target: Eher die Augen oder die Nase?
          meaning: More your eyes or your nose?
        - target: Davon eine Tablette am Abend.
          meaning: One of these tablets in the evening.
    blisters:
      target: Haben Sie Blasenpflaster?
      english: Do you have blister plasters?
      responses:
        - target: Für die Ferse oder die Zehen?
          meaning: For the heel or the toes?
        - target: Hinter Ihnen im Regal.
          meaning: On the shelf behind you.
    sunburn:
      target: Ich habe einen Sonnenbrand.
      english: I’ve got sunburn.
      responses:
        - target: Dieses Gel kühlt.
          meaning: This gel is cooling.
        - target: Haben sich Blasen gebildet?
          meaning: Has it blistered?
    tick:
      target: Mich hat eine Zecke gebissen.
      english: I’ve been bitten by a tick.
      responses:
        - target: Steckt sie noch in der Haut?
          meaning: Is it still in the skin?
        - target: Bei Rötung oder Fieber bitte zum Arzt.
          meaning: See a doctor if there’s redness or fever.
    sting:
      target: Der Stich juckt und ist geschwollen.
      english: The bite itches and is swollen.
      responses:
        - target: Kühlen und diese Salbe auftragen.
          meaning: Cool it and apply this ointment.
        - target: Bekommen Sie gut Luft?
          meaning: Are you breathing all right?
    ankle:
      target: Ich bin mit dem Fuß umgeknickt.
      english: I’ve twisted my ankle.
      responses:
        - target: Können Sie noch auftreten?
          meaning: Can you still put weight on it?
        - target: Das sollte geröntgt werden.
          meaning: That should be X-rayed.
    bladder:
      target: Ich glaube, ich habe eine Blasenentzündung.
      english: I think I have cystitis.
      responses:
        - target: Haben Sie Fieber oder Rückenschmerzen?
          meaning: Do you have a fever or back pain?
        - target: Für ein Antibiotikum brauchen Sie ein Rezept.
          meaning: You need a prescription for an antibiotic.
    tooth:
      target: Ich habe starke Zahnschmerzen.
      english: I have bad toothache.
      responses:
        - target: Das hilft, bis Sie beim Zahnarzt sind.
          meaning: This will help until you see a dentist.
        - target: Ich gebe Ihnen die Nummer des Notdienstes.
          meaning: I’ll give you the out-of-hours service’s number.
  Medicines:
    prescription:
      target: Bekomme ich das ohne Rezept?
      english: Can I get this without a prescription?
      responses:
        - target: Ja, das ist rezeptfrei.
          meaning: Yes, it’s over the counter.
        - target: Nein, das muss ein Arzt verschreiben.
          meaning: No, a doctor has to prescribe it.
    foreign:
      target: Nehmen Sie ein Rezept aus dem Ausland an?
      english: Do you accept a foreign prescription?
      responses:
        - target: Aus welchem Land ist es?
          meaning: Which country is it from?
        - target: Dieses leider nicht.
          meaning: Not this one, I’m afraid.
    equivalent:
      target: Haben Sie etwas mit demselben Wirkstoff?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Ja, es heißt hier nur anders.
          meaning: Yes, it just has a different name here.
        - target: Ich kann es bis morgen bestellen.
          meaning: I can order it for tomorrow.
    run-out:
      target: Mir sind meine Tabletten ausgegangen.
      english: I’ve run out of my tablets.
      responses:
        - target: Haben Sie die Packung dabei?
          meaning: Do you have the packet with you?
        - target: Dafür müssen Sie erst zum Arzt.
          meaning: You’ll have to see a doctor first.
    morning-after:
      target: Ich brauche die Pille danach.
      english: I need the morning-after pill.
      responses:
        - target: Wie viele Stunden ist es her?
          meaning: How many hours ago was it?
        - target: Ich stelle Ihnen kurz ein paar Fragen.
          meaning: I’ll just ask you a few questions.
    penicillin:
      target: Ich bin allergisch gegen Penizillin.
      english: I’m allergic to penicillin.
      responses:
        - target: Hier ist keins drin.
          meaning: There’s none in this.
        - target: Dann nehmen Sie das nicht, ich rufe den Arzt an.
          meaning: Then don’t take this; I’ll ring the doctor.
    pregnant:
      target: Darf ich das in der Schwangerschaft nehmen?
      english: Can I take this while pregnant?
      responses:
        - target: In welcher Woche sind Sie?
          meaning: How many weeks are you?
        - target: Nein, fragen Sie bitte Ihre Ärztin.
          meaning: No, please ask your doctor.
    dose:
      target: Wie oft soll ich das einnehmen?
      english: How often should I take this?
      responses:
        - target: Morgens und abends je eine.
          meaning: One in the morning and one in the evening.
        - target: Ich schreibe es auf die Packung.
          meaning: I’ll write it on the packet.
    food:
      target: Vor oder nach dem Essen?
      english: Before or after food?
      responses:
        - target: Danach, mit viel Wasser.
          meaning: After, with plenty of water.
        - target: Auf nüchternen Magen.
          meaning: On an empty stomach.
    drive:
      target: Darf ich damit Auto fahren?
      english: Can I drive while taking it?
      responses:
        - target: Ja, das macht nicht müde.
          meaning: Yes, it doesn’t cause drowsiness.
        - target: Nein, und trinken Sie auch keinen Alkohol.
          meaning: No, and don’t drink alcohol either.
    combine:
      target: Verträgt sich das mit meinen Medikamenten?
      english: Is this safe with my medicines?
      responses:
        - target: Was nehmen Sie genau?
          meaning: What exactly do you take?
        - target: Nein, bitte nicht zusammen einnehmen.
          meaning: No, please don’t take them together.
    cool:
      target: Muss das kühl gelagert werden?
      english: Does this need to be kept cool?
      responses:
        - target: Ja, im Kühlschrank.
          meaning: Yes, in the fridge.
        - target: Nein, nur nicht in der Sonne.
          meaning: No, just not in the sun.
    known:
      speakerRole: staff
      target: Kennen Sie sich mit der Anwendung aus?
      english: Do you know how to use it?
      responses:
        - target: Ja, das nehme ich öfter.
          meaning: Yes, I often take it.
        - target: Nein, bitte erklären Sie es mir.
          meaning: No, please explain it to me.
  Paying and further help:
    generic:
      target: Gibt es ein günstigeres Mittel?
      english: Is there a cheaper medicine?
      responses:
        - target: Ja, von einem anderen Hersteller.
          meaning: Yes, from another manufacturer.
        - target: Nur eine kleinere Packung.
          meaning: Only a smaller packet.
    tampons:
      target: Führen Sie Tampons und Binden?
      english: Do you stock tampons and pads?
      responses:
        - target: Ja, dort unten.
          meaning: Yes, down there.
        - target: Die bekommen Sie in der Drogerie.
          meaning: You can get those at the drugstore.
    receipt:
      target: Ich brauche eine Quittung für die Versicherung.
      english: I need a receipt for my insurance.
      responses:
        - target: Soll Ihr Name darauf stehen?
          meaning: Should it have your name on it?
        - target: Ich stemple sie Ihnen ab.
          meaning: I’ll stamp it for you.
    doctor:
      target: Sollte ich damit zum Arzt gehen?
      english: Should I see a doctor about this?
      responses:
        - target: Ja, am besten noch heute.
          meaning: Yes, preferably today.
        - target: Wenn es in zwei Tagen nicht besser ist.
          meaning: If it’s no better in two days.
    practice:
      target: Gibt es hier eine Praxis, wo man Englisch spricht?
      english: Is there a surgery here where they speak English?
      responses:
        - target: Ja, gleich über uns.
          meaning: Yes, right above us.
        - target: Ich rufe für Sie an.
          meaning: I’ll phone for you.
    duty:
      target: Welche Apotheke hat heute Notdienst?
      english: Which pharmacy is on duty today?
      responses:
        - target: Wir, klingeln Sie einfach.
          meaning: We are; just ring the bell.
        - target: Das steht draußen an der Tür.
          meaning: It’s shown outside on the door.
