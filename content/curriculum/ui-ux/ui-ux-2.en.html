<p>
  Nobody opens an app for the pleasure of filling in a form. They want a delivery or an appointment, and every
  field delays it. Many Arabic forms are translations, and bring along assumptions about names, addresses and
  numbers that do not fit the people using them.
</p>
<h2>Ask less, more clearly</h2>
<p>
  For each field, ask what you will do with the answer now. Remove or postpone what you can. Put the rest in
  one column, with a permanent label above each field, because placeholder text vanishes at the first
  keystroke. Name the button after its result: “Book appointment” is clearer than “Submit”.
</p>
<h2>Design for real data</h2>
<ul>
  <li>
    <strong>Names</strong> may have three or four parts, including compounds such as Abd al-Rahman. One
    full-name field is usually enough. If you need the passport spelling, say so.
  </li>
  <li>
    <strong>Digits</strong> may arrive as Eastern Arabic numerals. Accept both forms and convert them in
    software.
  </li>
  <li>
    <strong>Phone numbers and e-mail addresses</strong> run left to right, and each needs the right keyboard.
    Allow pasting and autofill.
  </li>
  <li><strong>Addresses</strong> do not always include a postcode. Offer a map pin and a nearby landmark.</li>
  <li>
    <strong>Dates</strong> should state whether they are Hijri or Gregorian, and show the month by name.
  </li>
</ul>
<p>
  Let search tolerate spelling variation, so that a name typed without its hamza is still found. Watch
  currencies too: the Kuwaiti dinar has three decimal places, and a field limited to two rejects valid
  amounts.
</p>
<h2>An error should point to the fix</h2>
<p>
  “Invalid input” announces failure and walks away. Say what to do: “The code has 6 digits. Enter the
  remaining two.” Put the message beneath its field instead of relying on a red border. Wait until the person
  has finished typing, clear the message as soon as the value is right, and never erase what they entered.
</p>
<p>
  Arabic marks gender when addressing someone, so agree on one approach. A verbal noun, the equivalent of
  “saving changes”, often avoids the choice. Review every sentence containing a number, because the noun takes
  different forms with one, two, three and eleven.
</p>
<h2>Draw every state</h2>
<p>
  The empty form is only one state. Draw it with the keyboard open, while sending, after the network fails and
  after success. In each, people must know whether their request arrived and what to do next, so that they
  neither pay twice nor leave too early.
</p>
<blockquote><p>If software can understand what someone typed, do not make them type it again.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Take a delivery form that you use, and write down the reason for each field.</li>
  <li>Redesign it in Arabic with as few fields as possible.</li>
  <li>Fill it with a four-part name and an address with no building number, and write each field’s error.</li>
  <li>Post four states: typing, error, offline and success.</li>
</ol>
