<p>
  When work goes out under your name, nobody asks which part the tool made. A garbled word is your mistake,
  and a picture you had no right to use is a problem for you and your client. Every generated element needs an
  orderly review, from the letters to the rights.
</p>
<h2>Read the Arabic letter by letter</h2>
<p>
  Image generators can produce shapes that resemble Arabic and say nothing. They can also produce a nearly
  correct word, which is more dangerous, because your eye supplies what it expects. Zoom in and check dots,
  teeth, joins and letter order. Search the background too: signs, books and clothing. Then ask a reader who
  does not know the intended text to read it aloud.
</p>
<img src="letter-study.jpg" alt="An alif and a nun measured in pen dots" width="1200" height="900" />
<p>
  Letters have proportions and a way of being drawn, as this study shows. It is safest to generate the picture
  without text, then set the words in a licensed typeface or commission a calligrapher. Never use generated
  script as ornament, since people may take it for corrupted scripture. Quranic text must come from an
  authoritative source and be checked by someone qualified.
</p>
<h2>Check what the picture says</h2>
<p>
  Do the clothes, buildings and food belong to one region? Who appears, in which role, and who is always
  missing? Trace hands, shadows, reflections and the lines of geometric patterns, which may stop halfway.
  Never present a generated picture as a record of a real product or event. Customers expect the dish they
  saw.
</p>
<h2>Know your rights</h2>
<ul>
  <li>
    <strong>Inputs:</strong> do not upload confidential files or people’s photographs without permission. Find
    out whether the service keeps them or trains on them.
  </li>
  <li><strong>Use:</strong> confirm that the terms of your plan allow commercial work.</li>
  <li>
    <strong>Ownership:</strong> protection varies by country, and generated work may have no copyright. Check
    before promising exclusivity.
  </li>
  <li>
    <strong>Similarity:</strong> run a reverse image search and, for a logo, search trade mark registers.
  </li>
</ul>
<p>
  An empty search does not prove originality. If an element will represent a brand for years, draw it yourself
  and take local legal advice before registering it.
</p>
<h2>Tell the client and prepare the file</h2>
<p>
  Agree on these tools before starting, and state at delivery where you used them: “The background was
  generated and retouched; the lettering and composition are mine.” Keep your sketches, prompts and revisions.
  Then check resolution at final size, colour mode, and that text remains on its own editable layer.
</p>
<blockquote>
  <p>Never deliver a word you have not read, or a picture whose making you cannot explain.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Generate a bakery front with a two-word Arabic name.</li>
  <li>Circle and name every error of lettering, setting or perspective.</li>
  <li>Remove all generated writing, set the name yourself and repair the rest.</li>
  <li>Post both versions with a two-line note telling a client what was generated and what you made.</li>
</ol>
